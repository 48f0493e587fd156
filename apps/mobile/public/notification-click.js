// Part of the service worker. A tapped alert opens its matches in a tab that is already open, else in a new one.
self.addEventListener('notificationclick', (event) => {
  const { path } = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([tab]) => {
      if (!tab) return self.clients.openWindow(path);
      tab.postMessage({ tappedPath: path });
      return tab.focus();
    }),
  );
});
