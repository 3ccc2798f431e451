// dependency-cruiser takes aliases in the form of a webpack configuration.
module.exports = {
  resolve: { alias: { "~": require("node:path").resolve("apps/expo/src") } },
};
