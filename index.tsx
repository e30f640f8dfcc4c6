import { registerRootComponent } from "expo";
import { devicePlatformUi } from "./components/platform/devicePlatformUi";
import { WheypointApp } from "./components/shell/WheypointApp";
import { createProductionServices } from "./services/productionServices";

const services = createProductionServices();

function ProductionApp() {
  return <WheypointApp services={services} platformUi={devicePlatformUi} />;
}

registerRootComponent(ProductionApp);
