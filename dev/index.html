<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Chalkline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/frame.css" />
    <link rel="stylesheet" href="./browser/panel/panel.css" />
    <script type="module" src="./browser/main.ts"></script>
  </head>
  <body>
    <div class="phone">
      <div id="status-bar" aria-hidden="true"></div>
      <main id="app"></main>
    </div>
    <div id="panel"></div>
  </body>
</html>
