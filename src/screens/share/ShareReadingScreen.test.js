import { fireEvent, screen } from "@testing-library/react-native";

import { readingRoutes } from "../../../tests/jest/mockApi";
import { pressButton, pressControl, renderChat } from "../../../tests/jest/renderApp";
import { exchange, relationship } from "../../../tests/jest/samples";

const { assistantMessage, userMessage } = exchange;
const reading = { ...assistantMessage.reading, situation: "يا سارة، نوره قالت «تعودت» عتب." };
const routes = {
  ...readingRoutes,
  "GET /sessions/session-1/messages": { items: [{ ...assistantMessage, reading }] },
  "GET /imports": { items: [{ meName: "سارة" }] },
};

const openPreview = async (services) => {
  await renderChat({ routes, services });
  await pressButton("مشاركة القراءة");
};
const openPreviewOf = async (situation, routeOverrides) => {
  const items = [
    { ...assistantMessage, reading: { ...reading, situation } },
    { ...userMessage, text: "قالت لي خسرت كل فلوسي" },
  ];
  await renderChat({
    routes: { ...routes, "GET /sessions/session-1/messages": { items }, ...routeOverrides },
  });
  await pressButton("مشاركة القراءة");
};
const getContent = () => screen.getByTestId("fitted-content");
const reportContentHeight = (height) =>
  fireEvent(getContent(), "layout", { nativeEvent: { layout: { height } } });

test("hides both names and the quotes by default", async () => {
  await openPreview();

  expect(getContent()).toHaveTextContent(/يا فلانة، فلانة قالت «•••» عتب/);
  expect(getContent()).not.toHaveTextContent(/سارة|نور|تعودت/);
});

test("hides the name of another relationship by default", async () => {
  const husband = {
    ...relationship,
    id: "relationship-2",
    name: "فيصل",
    grammaticalGender: "male",
  };

  await openPreviewOf("غالبًا زعلت من فيصل.", {
    "GET /relationships": { items: [...routes["GET /relationships"].items, husband] },
  });

  expect(getContent()).toHaveTextContent(/زعلت من فلان/);
});

test("hides words repeated from the user's message by default", async () => {
  await openPreviewOf("قولها خسرت كل فلوسي معناه إنها تثق فيك.");

  expect(getContent()).toHaveTextContent(/قولها «•••» معناه/);
});

test("keeps the names hidden when only the quotes are turned on", async () => {
  await openPreview();

  await pressControl("switch", "إخفاء الاقتباسات");

  expect(getContent()).toHaveTextContent(/عادي تعودت/);
  expect(getContent()).not.toHaveTextContent(/سارة|نور/);
});

test("cannot share until the text fits the image", async () => {
  await openPreview();

  reportContentHeight(5000);

  expect(screen.getByRole("button", { name: "مشاركة" })).toBeDisabled();
});

test("shows a failed capture", async () => {
  await openPreview({ captureImage: jest.fn().mockRejectedValue(new Error("capture failed")) });
  reportContentHeight(100);

  await pressButton("مشاركة");

  expect(screen.getByText(/ما قدرنا نجهّز الصورة/)).toBeOnTheScreen();
});
