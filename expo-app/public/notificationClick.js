// Imported by the service worker. It hands a pressed notification to the app, or opens the app.

async function openNotificationPath(notificationPath) {
  const [client] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!client) return self.clients.openWindow(notificationPath);
  client.postMessage({ notificationPath });
  return client.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openNotificationPath(event.notification.data.path));
});
