<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rallybeat</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="projector-root"></div>
    <script type="module" src="./index.tsx"></script>
  </body>
</html>
