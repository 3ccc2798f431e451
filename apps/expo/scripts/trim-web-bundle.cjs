// Metro does not tree-shake, and every kilobyte here is on a new volunteer's way to Join.
const path = require("node:path");
const { buildSync } = require("esbuild");

// tRPC's client would bring its whole server. esbuild's output stands in for this one module.
const TRPC_SOURCE = path.join(__dirname, "../src/lib/trpc-library.ts");
const TRPC_TRIMMED = path.join(__dirname, "../.cache/trimmed/trpc-library.js");

// Parts that only a library's index file mentions. Importing one by name still works,
// because Babel points such an import straight at its own file.
const UNUSED = [
  {
    from: /react-native-web.dist.index\.js$/,
    name: /\/(\w+List|Picker|CheckBox|ProgressBar|Switch|Touchable(Highlight|NativeFeedback)?|Button|ImageBackground)$/,
  },
  { from: /Animated.Animated\.js$/, name: /\/Animated(Flat|Section)List$/ },
  { from: /react-navigation.elements.index\.js$/, name: /\/Lazy$/ },
  // No screen shows the router's header.
  {
    from: /react-navigation.elements.index\.js$/,
    name: /\/(Badge|Button|Header(BackButton|Background|Button|Title)?|Label|MissingIcon|PlatformPressable|ResourceSavingView)$/,
  },
  {
    from: /expo-router.build.(exports|ExpoRoot|getRoutes)\.js$/,
    name: /\/(Tabs|(use)?Sitemap|ErrorBoundary|experimental-stack|standard-navigation)$/,
  },
  // The router uses these only on iOS or in development.
  { from: /expo-router.build/, name: /^\.\/(toolbar|LinkWithPreview|Toast)$/ },
];

const NO_HEAD = path.join(__dirname, "no-head.js");

/** A Metro resolver that gives the web smaller versions of a few libraries. */
exports.trimmingResolver = () => {
  buildSync({
    entryPoints: [TRPC_SOURCE],
    outfile: TRPC_TRIMMED,
    bundle: true,
    format: "esm",
    minifySyntax: true,
    external: ["react", "react/*", "@tanstack/react-query"],
  });
  return (context, name, platform) => {
    if (platform !== "web" || context.dev)
      return context.resolveRequest(context, name, platform);
    if (
      UNUSED.some(
        (part) =>
          part.from.test(context.originModulePath) && part.name.test(name),
      )
    )
      return { type: "empty" };
    if (
      name === "./head" &&
      context.originModulePath.endsWith("qualified-entry.js")
    )
      return { type: "sourceFile", filePath: NO_HEAD };
    // axios as one module is smaller than as the many of its source.
    const found = context.resolveRequest(
      context,
      name === "axios" ? "axios/dist/browser/axios.cjs" : name,
      platform,
    );
    return found.filePath === TRPC_SOURCE
      ? { type: "sourceFile", filePath: TRPC_TRIMMED }
      : found;
  };
};
