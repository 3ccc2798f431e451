// npm runs this for `npm pack` and for an install from a git URL, which both need the built app.
import { build } from "./lib/build.mjs";
import { install } from "./lib/install.mjs";

// pnpm runs it too, after each install in the checkout, where there is nothing to do.
if (!process.env.npm_execpath?.includes("pnpm")) {
  install();
  build();
}
