const { availableParallelism } = require("node:os");
const path = require("node:path");

const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@formatjs",
  "lucide-react-native",
  "nativewind",
];

/** Runs every screen test on the native code path of `platform`. */
function createProject(platform) {
  const babelJest = [
    "babel-jest",
    {
      configFile: path.join(__dirname, "babel.config.js"),
      caller: { name: "metro", bundler: "jest", platform },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.[jt]sx?$": babelJest, "\\.mjs$": babelJest },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
    // The Node build of axios makes real HTTP requests to the test API.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  globalSetup: "<rootDir>/test/startApiServers.js",
  globalTeardown: "<rootDir>/test/stopApiServers.js",
  testTimeout: 120_000,
  // Each worker has a pool of connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(availableParallelism(), 6),
  // A worker retains the modules of every file that it has run.
  workerIdleMemoryLimit: "1GB",
};
