<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/logo.svg" />
    <title>Excluir conta · Balcão</title>
  </head>
  <body>
    <div id="root"></div>
    <script
      type="module"
      src="/src/public-pages/account-deletion/main.tsx"
    ></script>
  </body>
</html>
