const withWorklets = require("react-native-worklets/jest/resolver");

// Jest 29 misreads chrono-node's export patterns, so Node finds that package itself.
module.exports = (name, options) =>
  name.startsWith("chrono-node")
    ? require.resolve(name)
    : withWorklets(name, options);
