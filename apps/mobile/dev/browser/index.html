<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Unsaid</title>
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <template>
      <main class="frame-page">
        <header>
          <img src="/favicon.svg" alt="" width="72" height="72" />
          <h1>Try Unsaid in two taps.</h1>
          <p>
            This is the phone app, running in your browser. Choose Test logins, then Pro, to see a
            full inbox. Or open a box from Samples and send a suggestion.
          </p>
        </header>
        <iframe title="Unsaid app" allow="clipboard-read; clipboard-write"></iframe>
      </main>
    </template>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
