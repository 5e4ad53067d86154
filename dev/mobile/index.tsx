import "@expo/metro-runtime";

import { App } from "@twotide/mobile/src/App";
import { registerRootComponent } from "expo";

import { createDevServices } from "./createDevServices";
import { TestLoginButton } from "./TestLoginButton";

const { services, hasTestLogins } = createDevServices();

registerRootComponent(() => (
  <App services={services} welcomeAccessory={hasTestLogins && <TestLoginButton />} />
));
