<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/api/v1/chain/icons/icon-192.png" />
    <title>Board</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/features/in-store/board/main.ts"></script>
  </body>
</html>
