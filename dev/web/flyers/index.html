<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Flyer proofs</title>
  </head>
  <body>
    <main id="proofs" style="display: flex; flex-wrap: wrap; align-items: start; gap: 16px"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
