import "./browser/forceRightToLeft";

import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";

import { registerAndroidWidget } from "../src/widget/registerAndroidWidget";
import DevApp from "./DevApp";

// The passkey page redirects its window to the preview, which hands the result to the app's window.
if (maybeCompleteAuthSession().type !== "success") registerRootComponent(DevApp);
registerAndroidWidget();
