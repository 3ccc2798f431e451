// Runs the built app in a simulated browser, so that what is shown early is the very screen that follows it.
import { readFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { asyncNoop, noop } from "es-toolkit";
import { JSDOM, ResourceLoader, VirtualConsole } from "jsdom";

const PATIENCE_MS = 60_000;

export function builtFile(dist, address) {
  return path.join(dist, path.posix.relative("/app", address));
}

class BuiltFiles extends ResourceLoader {
  loaded = [];

  constructor(dist) {
    super();
    this.dist = dist;
  }

  fetch(url) {
    const { pathname } = new URL(url);
    this.loaded.push(pathname);
    const file = builtFile(this.dist, pathname);
    return Object.assign(readFile(file), { abort: noop });
  }
}

/** Adds what the app expects of a browser, and jsdom lacks. */
function prepare(window, language) {
  Object.defineProperty(window.navigator, "languages", { value: [language] });
  // Nothing is sent, so the screen stays as it is before any reply.
  window.XMLHttpRequest.prototype.send = noop;
  window.document.fonts = new Set();
  Object.assign(window, {
    FontFace: class {
      load = asyncNoop;
    },
    ResizeObserver: class {
      observe = noop;
      unobserve = noop;
      disconnect = noop;
    },
    indexedDB: {},
    isSecureContext: true,
    TextDecoder,
    TextEncoder,
  });
}

/** What a newcomer sees at `/join` + `query`, its style rules, and every script that it took. */
export async function drawJoin(dist, page, language, query) {
  const files = new BuiltFiles(dist);
  let failure;
  const virtualConsole = new VirtualConsole();
  for (const event of ["error", "jsdomError"])
    virtualConsole.on(event, (error) => (failure ??= error));
  const { window } = new JSDOM(page, {
    url: `https://join.invalid/app/join${query}`,
    runScripts: "dangerously",
    pretendToBeVisual: true,
    resources: files,
    virtualConsole,
    beforeParse: (window) => prepare(window, language),
  });
  try {
    const { document } = window;
    const deadline = Date.now() + PATIENCE_MS;
    const hasField = () => document.querySelector("input") !== null;
    while (!hasField() && !failure && Date.now() < deadline) await sleep(10);
    if (!hasField() || document.documentElement.lang !== language)
      throw new Error(`Join did not open in the language "${language}".`, {
        cause: failure,
      });
    return {
      markup: document.getElementById("root").innerHTML,
      rules: [
        ...document.getElementById("react-native-stylesheet").sheet.cssRules,
      ].map(({ cssText }) => cssText),
      scripts: files.loaded,
    };
  } finally {
    window.close();
  }
}
