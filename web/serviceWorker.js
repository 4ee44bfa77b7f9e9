/* global BUILD */
const CACHE = `app-${BUILD.version}`;

// A new version waits until no page runs the old one, so that it never interrupts any writing.
self.addEventListener('install', event => {
  const requests = BUILD.files.map(file => new Request(file, { cache: 'no-cache' }));
  event.waitUntil(caches.open(CACHE).then(cache => cache.addAll(requests)));
});

self.addEventListener('activate', event => {
  const dropOld = async () => {
    for (const name of await caches.keys()) {
      if (name.startsWith('app-') && name !== CACHE) await caches.delete(name);
    }
    await self.clients.claim();
  };
  event.waitUntil(dropOld());
});

self.addEventListener('fetch', event => {
  if (!event.request.url.startsWith(self.registration.scope)) return;
  const wanted = event.request.url.replace(/\/index\.html\b/, '/');
  const cached = caches.match(wanted, { cacheName: CACHE, ignoreVary: true, ignoreSearch: true });
  event.respondWith(cached.then(response => response ?? fetch(event.request)));
});
