<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="/logo.svg" />
    <title>Conferir declaração · Balcão</title>
  </head>
  <body>
    <div id="root"></div>
    <script
      type="module"
      src="/src/public-pages/declaration-check/main.tsx"
    ></script>
  </body>
</html>
