// Keeps every file of one build, so that any route opens offline. It never touches the API.
/* global BUILD, self, caches */
const CACHE_PREFIX = "field-app-";
const CACHE = CACHE_PREFIX + BUILD.version;
const PAGE_WAIT_MS = 3000;

async function precache() {
  const cache = await caches.open(CACHE);
  // One at a time, to leave a slow link free for the volunteer's own requests.
  for (const file of BUILD.files) {
    const unchanged =
      /[.-][0-9a-f]{32}/.test(file) && (await caches.match(file));
    await (unchanged ? cache.put(file, unchanged) : cache.add(file));
  }
  await self.skipWaiting();
}

/** Keeps the previous build too: a tab opened before the update still asks for its chunks. */
async function dropOldBuilds() {
  const builds = (await caches.keys()).filter((name) =>
    name.startsWith(CACHE_PREFIX),
  );
  const old = builds.filter((name) => name !== CACHE).slice(0, -1);
  await Promise.all(old.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** The newest page when the server answers promptly, and the kept one otherwise. */
async function openPage(request) {
  const kept = await caches.match("index.html", { cacheName: CACHE });
  const fresh = fetch(request).then(
    (response) => (response.status < 500 ? response : kept),
    () => kept,
  );
  const late = new Promise((resolve) =>
    setTimeout(resolve, PAGE_WAIT_MS, kept),
  );
  return (await Promise.race([fresh, late])) ?? fetch(request);
}

async function openFile(request) {
  const options = { ignoreVary: true };
  return (
    (await caches.match(request, { ...options, cacheName: CACHE })) ??
    (await caches.match(request, options)) ??
    fetch(request)
  );
}

self.addEventListener("install", (event) => event.waitUntil(precache()));
self.addEventListener("activate", (event) => event.waitUntil(dropOldBuilds()));
self.addEventListener("fetch", (event) => {
  const { request } = event;
  if (request.method !== "GET") return;
  if (request.mode === "navigate") event.respondWith(openPage(request));
  else if (request.url.startsWith(self.registration.scope))
    event.respondWith(openFile(request));
});
