// Removes the service worker of a production build that ran on this origin, which would hide the development app.
globalThis.skipWaiting();
globalThis.addEventListener('activate', async () => {
  await globalThis.registration.unregister();
  for (const client of await globalThis.clients.matchAll({ type: 'window' })) client.navigate(client.url);
});
