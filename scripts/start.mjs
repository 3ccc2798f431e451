// Installs and builds what is out of date, then runs the `campaign-field` command in this process.
import { build } from "./lib/build.mjs";
import { install } from "./lib/install.mjs";

install();
build();
await import("../apps/nextjs/dist/server/main.mjs");
