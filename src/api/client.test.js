import { failConnection, mockApi } from "../../tests/jest/mockApi";
import { client, uploadBytes } from "./client";

jest.useFakeTimers();

test.each([
  [29_999, "offline"],
  [30_000, "timeout"],
])("a network error after %i ms has the code %s", async (elapsedMs, expected) => {
  mockApi({
    "GET /me": (body, config) => {
      jest.advanceTimersByTime(elapsedMs);
      failConnection(body, config);
    },
  });

  await expect(client.get("/me")).rejects.toMatchObject({ code: expected });
});

test("uploadBytes sends only the bytes of a view, not its whole buffer", async () => {
  const api = mockApi();

  await uploadBytes("/upload", Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

  const [body] = api.listBodies("POST /upload");
  expect([...new Uint8Array(body)]).toEqual([2, 3]);
});
