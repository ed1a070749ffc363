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
          <h1>Hear what goes unsaid.</h1>
          <p>
            This is the Unsaid phone app, running in your browser. The bar above it has test logins,
            sample boxes and the mailbox.
          </p>
        </header>
        <iframe title="Unsaid app" allow="clipboard-read; clipboard-write"></iframe>
      </main>
    </template>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
