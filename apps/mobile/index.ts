import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App";
import { createPhoneServices } from "./src/services/createPhoneServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must hold the API's address at build time");

const services = createPhoneServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
