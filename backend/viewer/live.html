<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Licol</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="viewer/style.css" />
    <script defer src="viewer/live.js"></script>
  </head>
  <body>
    <header>
      <span class="brand">Licol</span>
      <span id="badge" class="badge" role="status" hidden></span>
    </header>

    <main id="message" class="message">
      <span class="disc" aria-hidden="true"></span>
      <h1 id="message-title"></h1>
      <p id="message-body"></p>
      <p id="message-hint" class="hint"></p>
    </main>

    <main id="ride" class="ride" hidden>
      <div id="map"></div>
      <div class="sheet">
        <div id="alert" class="alert" role="alert" hidden>
          <h2 id="alert-title"></h2>
          <p id="alert-body"></p>
          <a id="call" class="button danger"></a>
        </div>
        <div>
          <h1 id="rider"></h1>
          <p id="seen"></p>
          <p id="route" class="hint" hidden></p>
        </div>
        <div id="position" class="position" hidden>
          <div>
            <p id="position-label" class="label"></p>
            <p id="coordinates" class="value"></p>
          </div>
          <a id="directions" class="button"></a>
        </div>
      </div>
    </main>
  </body>
</html>
