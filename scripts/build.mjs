// Usage: node scripts/build.mjs [server] [pages] [web]
import { build } from "./lib/build.mjs";
import { install } from "./lib/install.mjs";

install();
build(process.argv.slice(2));
