// Bundles the iOS and Android apps, which catches imports that only the web accepts.
import { runExpo } from "./run-expo.mjs";

runExpo([
  "export",
  "--platform=ios",
  "--platform=android",
  "--output-dir=.cache/native",
  // The bytecode compiler has no build for Arm Linux.
  "--no-bytecode",
]);
