import { registerRootComponent } from "expo";

import App from "./App";
import { deviceServices } from "./src/services";
import { registerAndroidWidget } from "./src/widget/registerAndroidWidget";

const ProductionApp = () => <App services={deviceServices} />;

registerRootComponent(ProductionApp);
registerAndroidWidget();
