const inNode = {
  testEnvironment: "node",
  transform: {
    "\\.m?js$": [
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
  sandboxInjectedGlobals: ["Math", "Number"],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...inNode,
      displayName: "unit",
      testMatch: [
        "<rootDir>/packages/{engine,store,services}/**/*.test.js",
        "<rootDir>/test/sync/**/*.test.js",
      ],
    },
  ],
};
