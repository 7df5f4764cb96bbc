<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Licol</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="viewer/care.css" />
    <script defer src="viewer/care.js"></script>
  </head>
  <body>
    <header><span class="brand">Licol</span><span id="freshness" class="badge" hidden></span></header>
    <main id="message" class="message">
      <h1 id="message-title"></h1>
      <p id="message-body"></p>
      <p id="message-hint" class="hint"></p>
    </main>
    <main id="day" class="day" hidden>
      <p id="stale" class="notice stale" role="alert" hidden></p>
      <div>
        <h1 id="today"></h1>
        <p id="intro" class="hint"></p>
      </div>
      <div id="horses" class="horses"></div>
      <p id="terms" class="hint"></p>
    </main>
  </body>
</html>
