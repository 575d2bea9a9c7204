import { registerRootComponent } from "expo";

import App from "./App";
import { deviceServices } from "./src/services";

const ProductionApp = () => <App services={deviceServices} />;

registerRootComponent(ProductionApp);
