<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Local inbox · Hatstand</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        background: #f0f2f5;
        color: #333;
        font:
          15px/1.5 -apple-system,
          'Segoe UI',
          Roboto,
          sans-serif;
      }
      header {
        padding: 16px;
        background: #1e3a5f;
        color: #c7d3e3;
        text-align: center;
      }
      h1 {
        margin: 0;
        color: #fff;
        font-size: 22px;
      }
      main {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 0 24px;
        padding: 0 16px;
      }
      section {
        flex: 1 1 320px;
        min-width: 0;
        max-width: 640px;
      }
      h2,
      h3,
      a {
        color: #1e3a5f;
      }
      h3 {
        margin: 0;
      }
      article {
        margin-bottom: 12px;
        padding: 14px;
        border-radius: 14px;
        background: #fff;
        overflow-wrap: anywhere;
      }
      article p {
        margin: 8px 0 0;
        white-space: pre-wrap;
      }
      small {
        color: #666;
      }
    </style>
  </head>
  <body>
    <header>
      <h1>Local inbox</h1>
      Whatever Hatstand sends arrives here, newest first. None of it leaves this computer.
    </header>
    <main></main>
    <script type="module" src="show.js"></script>
  </body>
</html>
