// Runs inside the app's service worker, and alone for a ticket's page.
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

const OTHER_PAGES = /^\/(t|legal|console)\//;

/**
 * A tab of the app goes there by itself, and so loses nothing that was typed.
 * @param {string} route
 * @returns {Promise<void>}
 */
async function open(route) {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const canShow = (path) => (OTHER_PAGES.test(route) ? path === route : !OTHER_PAGES.test(path));
  const tab = tabs.find(({ url }) => canShow(new URL(url).pathname));
  if (!tab) return void (await self.clients.openWindow(`${route}#push`));
  tab.postMessage({ route });
  await tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data.route));
});
