// Runs inside the app's service worker.
self.addEventListener('push', (event) => {
  const { title, body, route, tag } = event.data.json();
  // The tag makes a push that is delivered twice replace itself.
  const options = {
    body,
    tag: tag ?? undefined,
    icon: '/api/v1/chain/icons/icon-192.png',
    data: { route: route ?? '/' },
  };
  event.waitUntil(self.registration.showNotification(title, options));
});

/**
 * A tab of the app goes there by itself, and so loses nothing that was typed.
 * @param {string} route
 * @returns {Promise<void>}
 */
async function open(route) {
  const tabs = await self.clients.matchAll({ type: 'window' });
  const app = tabs.find(({ url }) => !/^\/(t|legal|console)\//.test(new URL(url).pathname));
  if (!app || route.startsWith('/t/')) return void (await self.clients.openWindow(`${route}#push`));
  app.postMessage({ route });
  await app.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data.route));
});
