<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Licol</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="viewer/style.css" />
    <script defer src="viewer/invite.js"></script>
  </head>
  <body>
    <header><span class="brand">Licol</span></header>
    <main class="message">
      <span class="disc" aria-hidden="true"></span>
      <h1 id="message-title"></h1>
      <p id="message-body"></p>
      <a id="open" class="button" hidden></a>
      <p id="message-hint" class="hint"></p>
    </main>
  </body>
</html>
