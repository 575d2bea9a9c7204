import "./browser/forceRightToLeft";

import { registerRootComponent } from "expo";

import { registerAndroidWidget } from "../src/widget/registerAndroidWidget";
import DevApp from "./DevApp";

registerRootComponent(DevApp);
registerAndroidWidget();
