const RESOLVER = "<rootDir>/test/support/resolver.cjs";

const inNode = (displayName, ...testMatch) => ({
  displayName,
  testMatch: testMatch.map((folder) => `<rootDir>/${folder}/**/*.test.js`),
  testEnvironment: "node",
  resolver: RESOLVER,
  transform: {
    "\\.js$": [
      "babel-jest",
      {
        plugins: [
          "@babel/plugin-transform-dynamic-import",
          "@babel/plugin-transform-export-namespace-from",
          "@babel/plugin-transform-modules-commonjs",
        ],
      },
    ],
  },
  // Jest's sandbox makes each read of a global slow, which property tests feel.
  sandboxInjectedGlobals: [
    "Array",
    "Boolean",
    "Map",
    "Math",
    "Number",
    "Object",
  ],
});

const UNBUILT_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@reduxjs",
  "@shopify/flash-list",
  "immer",
  "react-redux",
  "standard-navigation",
  "uuid",
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{apps,test/phone}/**/*.test.js"],
  resolver: RESOLVER,
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/test/phone/nativeModules.js",
  ],
  transform: {
    "\\.m?[jt]sx?$": [
      "babel-jest",
      {
        presets: ["babel-preset-expo"],
        plugins: ["@babel/plugin-transform-dynamic-import"],
        caller: { name: "metro", bundler: "metro", platform },
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNBUILT_PACKAGES.join("|")})`],
});

module.exports = {
  testTimeout: 180_000,
  maxWorkers: 2,
  projects: [
    inNode("unit", "packages/engine", "dev/seeds", "test/sync"),
    inNode("server", "test/rules", "test/server"),
    onPhone("ios"),
    onPhone("android"),
  ],
};
