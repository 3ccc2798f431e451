const path = require("node:path");
const { buildSync } = require("esbuild");
const { getDefaultConfig } = require("expo/metro-config");

// Metro does not tree-shake, so tRPC's client would bring its whole server to every
// volunteer's browser. esbuild does, and its output stands in for this one module.
const TRPC_SOURCE = path.join(__dirname, "src/lib/trpc-library.ts");
const TRPC_TRIMMED = path.join(__dirname, ".cache/trimmed/trpc-library.js");
buildSync({
  entryPoints: [TRPC_SOURCE],
  outfile: TRPC_TRIMMED,
  bundle: true,
  format: "esm",
  minifySyntax: true,
  external: ["react", "react/*", "@tanstack/react-query"],
});

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");
config.resolver.resolveRequest = (context, name, platform) => {
  if (platform !== "web")
    return context.resolveRequest(context, name, platform);
  // axios as one module is smaller than as the sixty of its source.
  const found = context.resolveRequest(
    context,
    name === "axios" ? "axios/dist/browser/axios.cjs" : name,
    platform,
  );
  return found.filePath === TRPC_SOURCE
    ? { type: "sourceFile", filePath: TRPC_TRIMMED }
    : found;
};

module.exports = config;
