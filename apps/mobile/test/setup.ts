import { globalAgent } from "node:http";
import { format } from "node:util";

import { configure } from "@testing-library/react-native";

import { devClient, NOW } from "./testApi";

jest.mock("../global.css", () => ({}));
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

configure({ asyncUtilTimeout: 20_000 });

let warnings = [];
for (const level of ["warn", "error"]) {
  console[level] = (...args) => warnings.push(format(...args));
}

beforeEach(async () => {
  // Real HTTP responses update the app at times that no `act` scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await devClient.setClock(NOW);
  await devClient.resetRateLimits();
});

afterEach(() => {
  const printedWarnings = warnings;
  warnings = [];
  expect(printedWarnings).toEqual([]);
});

// Each test file loads its own axios, which adds a listener to every kept-alive socket.
afterAll(() => globalAgent.destroy());
