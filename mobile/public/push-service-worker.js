// Shows the portal's Web Push messages. It has no fetch handler and caches nothing.

const REPLY_TIMEOUT_MS = 1000;

/** Resolves to true when a signed-in portal in `client` has taken over the navigation. */
function offerTap(client, data) {
  return new Promise((resolve) => {
    const channel = new MessageChannel();
    channel.port1.onmessage = () => resolve(true);
    setTimeout(() => resolve(false), REPLY_TIMEOUT_MS);
    client.postMessage(data, [channel.port2]);
  });
}

async function openLink(data) {
  const [client] = await self.clients.matchAll({ type: 'window' });
  if (!client) return self.clients.openWindow(data.link);
  await client.focus();
  if (!(await offerTap(client, data))) await client.navigate(data.link);
}

// `matchAll` and `navigate` reach only the pages that this worker controls.
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('push', (event) => {
  const { title, body, data } = event.data.json();
  const options = { body, data, tag: data.notificationId, requireInteraction: true };
  event.waitUntil(self.registration.showNotification(title, options));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openLink(event.notification.data));
});
