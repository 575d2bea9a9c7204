import { onlineManager } from "@tanstack/react-query";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";

import App from "../../App";
import { saveToken } from "../../src/context/deviceAccount";
import { createTestServices } from "./createTestServices";
import { mockApi } from "./mockApi";
import { createToken, user } from "./samples";

configure({ asyncUtilTimeout: 5000 });
beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

/** Runs action, then the promises and short timers that it starts. */
export const runAndSettle = async (action) => {
  await act(async () => void action());
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(20));
};

/** Mounts the whole app against a mock API. It is signed in unless `token` is null. */
export const renderApp = async ({
  routes,
  services: serviceOverrides,
  token = createToken(user.id),
} = {}) => {
  const api = mockApi(routes);
  const services = createTestServices(serviceOverrides);
  if (token) await saveToken(services, token);
  render(<App services={services} />);
  await runAndSettle(() => {});
  return { api, services };
};

/** Presses the control with this role and name. In an open sheet it is the sheet's control. */
export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
};

export const pressButton = (name) => pressControl("button", name);

export const fillField = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(field, text));
};

/** Mounts the app and opens the Chat tab of the sample relationship. */
export const renderChat = async (options) => {
  const result = await renderApp(options);
  await pressButton(/^.نورة/);
  return result;
};
