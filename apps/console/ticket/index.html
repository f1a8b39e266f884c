<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="/api/v1/chain/icons/icon-192.png" />
    <title>Ticket</title>
    <script>
      // The ticket is fetched beside the page's script rather than after it, which saves a round trip.
      const href = `/api/v1/line-tickets/${location.pathname.split('/')[2]}`;
      document.head.append(
        Object.assign(document.createElement('link'), { rel: 'preload', as: 'fetch', crossOrigin: '', href }),
      );
    </script>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="../src/features/ticket-page/main.tsx"></script>
  </body>
</html>
