import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";

import "./index";
import { runAndSettle } from "./tests/jest/renderApp";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));

test("the production entry mounts the welcome screen", async () => {
  const [ProductionApp] = registerRootComponent.mock.lastCall;

  render(<ProductionApp />);
  await runAndSettle(() => {});

  expect(await screen.findByRole("button", { name: "الدخول بالإيميل" })).toBeOnTheScreen();
});
