// Expo puts all code that two lazy chunks share into one more chunk, and has the page load it at once.
// Join needs none of it, so the build leaves only its address in the page.
import { APP_LANGUAGES } from "@field/rules/platform/app-languages";

const LANGUAGE_CHUNK = new RegExp(
  `/(translator|${APP_LANGUAGES.join("|")})-\\w+\\.js$`,
);

/** Wraps the loader that Metro calls for each `import()`. */
export function loadSharedChunkOnDemand(): void {
  let missing = document.querySelector<HTMLMetaElement>(
    "meta[name=shared-chunk]",
  )?.content;
  const metro = globalThis as unknown as {
    __loadBundleAsync: (chunk: string) => Promise<void>;
  };
  const load = metro.__loadBundleAsync;
  metro.__loadBundleAsync = async (chunk) => {
    if (missing && !LANGUAGE_CHUNK.test(chunk)) {
      // The chunk waits in the browser's cache, or Metro could run it without what it needs.
      await Promise.all([
        load(missing),
        fetch(chunk).then((reply) => reply.blob()),
      ]);
      missing = undefined;
    }
    await load(chunk);
  };
}
