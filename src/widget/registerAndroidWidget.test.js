import { AppRegistry, NativeModules, Platform } from "react-native";

import { parseDeepLink } from "../root/deepLinks";

test("the headless task draws a widget whose link opens the DraftCheck tab", async () => {
  // The library selects its native module when it is imported.
  jest.replaceProperty(Platform, "OS", "android");
  NativeModules.AndroidWidget = { drawWidgetById: jest.fn() };
  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
  require("./registerAndroidWidget").registerAndroidWidget();
  const [, getTask] = registerTask.mock.lastCall;

  await getTask()({ widgetAction: "WIDGET_ADDED", widgetName: "DraftCheckWidget", widgetId: 1 });

  const [{ light: widget }] = NativeModules.AndroidWidget.drawWidgetById.mock.lastCall;
  const actual = parseDeepLink(widget.props.clickActionData.uri);
  expect(widget.props.clickAction).toBe("OPEN_URI");
  expect(actual).toMatchObject({ name: "Main", params: { screen: "DraftCheck" } });
});
