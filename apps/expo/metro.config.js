const { getDefaultConfig } = require("expo/metro-config");

const { trimmingResolver } = require("./scripts/trim-web-bundle.cjs");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");
config.resolver.resolveRequest = trimmingResolver();

module.exports = config;
