import { registerRootComponent } from "expo";

import { App } from "@/App";

import { DevMenu } from "./menu/DevMenu";
import { devServices } from "./services";

function DevApp() {
  return (
    <App services={devServices}>
      <DevMenu billing={devServices.billing} />
    </App>
  );
}

registerRootComponent(DevApp);
