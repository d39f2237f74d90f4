<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Balcão</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./preview/main.tsx"></script>
  </body>
</html>
