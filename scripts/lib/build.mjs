import { run } from "./run.mjs";
import { whenChanged } from "./when-changed.mjs";

const sharedWithApp = [
  "pnpm-lock.yaml",
  "packages/rules",
  "packages/ui",
  "packages/validators",
];

const parts = {
  server: {
    label: "the server",
    inputs: [
      "pnpm-lock.yaml",
      "packages",
      "apps/nextjs/src/server",
      "apps/nextjs/build-server.mjs",
    ],
    output: "apps/nextjs/dist/server/main.mjs",
    folder: "apps/nextjs",
    args: ["build-server.mjs"],
  },
  pages: {
    label: "the public pages",
    inputs: [
      ...sharedWithApp,
      "tooling/tailwind",
      "apps/nextjs/src/app",
      "apps/nextjs/next.config.js",
      "apps/nextjs/package.json",
    ],
    output: "apps/nextjs/.next/BUILD_ID",
    folder: "apps/nextjs",
    args: ["node_modules/next/dist/bin/next", "build"],
  },
  web: {
    label: "the web app, which takes a minute or two the first time",
    inputs: [...sharedWithApp, "apps/expo"],
    output: "apps/expo/dist/index.html",
    folder: "apps/expo",
    args: ["scripts/build-web.mjs"],
  },
};

/** Builds each part whose source changed. @param {string[]} [names] left out: every part */
export function build(names = []) {
  for (const [name, { label, inputs, output, folder, args }] of Object.entries(
    parts,
  )) {
    if (names.length && !names.includes(name)) continue;
    whenChanged({ name, inputs, output }, () => {
      console.log(`Building ${label}…`);
      run(process.execPath, args, folder, { quiet: true });
    });
  }
}
