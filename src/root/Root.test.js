import { screen } from "@testing-library/react-native";

import { pressButton, renderApp, runAndSettle } from "../../tests/jest/renderApp";
import { quota } from "../../tests/jest/samples";

test("Home renders from the cache while every request is still pending", async () => {
  const { services } = await renderApp();
  await screen.findByText(/نورة/);
  for (let second = 0; second < 3; second++)
    await runAndSettle(() => jest.advanceTimersByTime(1000));
  screen.unmount();
  const hangRequest = () => new Promise(() => {});

  await renderApp({
    services,
    routes: {
      "GET /me": hangRequest,
      "GET /me/quota": hangRequest,
      "GET /relationships": hangRequest,
    },
  });

  expect(screen.getByText(/نورة/)).toBeOnTheScreen();
});

test("a render error offers a restart instead of closing the app", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const { api } = await renderApp({ routes: { "GET /me/quota": {} } });
  await screen.findByText("صار خلل ما توقعناه");
  api.routes["GET /me/quota"] = quota;

  await pressButton("رجوع للرئيسية");

  expect(await screen.findByText("باقي 10 ردود")).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("deletes orphaned files at launch", async () => {
  const { services } = await renderApp({ token: null });

  expect(services.deleteOrphanedFiles).toHaveBeenCalledTimes(1);
});
