// A service worker that serves the origin-private file system under /files/, so that a stored file has a plain URL.

async function readStoredFile(pathname) {
  const names = pathname.split('/').slice(2).map(decodeURIComponent);
  const fileName = names.pop();
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name);
  return new Response(await (await directory.getFileHandle(fileName)).getFile());
}

// A page that was loaded by a hard reload is not controlled until it asks.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (!pathname.startsWith('/files/')) return;
  event.respondWith(readStoredFile(pathname).catch(() => new Response(null, { status: 404 })));
});
