import { registerRootComponent } from "expo";

import { App } from "@/App";
import { nativeClipboard } from "@/services/nativeClipboard";
import { secureTokenStore } from "@/services/secureTokenStore";
import type { Services } from "@/services/types";
import { unavailableBilling } from "@/services/unavailableBilling";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL was not set when the bundle was built");
}

const services: Services = {
  apiUrl,
  tokenStore: secureTokenStore,
  billing: unavailableBilling,
  clipboard: nativeClipboard,
};

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
