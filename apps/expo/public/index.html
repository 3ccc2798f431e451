<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0E1530" />
    <meta name="color-scheme" content="dark" />
    <title>Campaign Field</title>
    <link rel="icon" href="/app/icon.svg" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0e1530;
        color: #fff;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #7fa3ff;
        outline-offset: 2px;
      }
      * {
        scrollbar-color: #4a5163 transparent;
      }
      .before-app {
        margin: auto;
        max-width: 26em;
        padding: 24px;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      .before-app h1 {
        font:
          bold 2rem Georgia,
          serif;
      }
      #early-form {
        position: fixed;
        inset: 0;
        display: flex;
      }
      #unsupported ~ #early-form {
        display: none;
      }
      #root:has(~ #early-form) .before-app {
        display: none;
      }
      /* Icons, and buttons that are only an icon, wait for their font. */
      #early-form :is([style*="Feather"], [role="button"][aria-label]) {
        visibility: hidden;
      }
      #early-form [aria-busy="true"] {
        animation: waiting 0.8s infinite alternate;
      }
      @keyframes waiting {
        from {
          opacity: 0.5;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <main class="before-app">
        <h1>Campaign <i>Field</i></h1>
        <p id="loading">Loading…</p>
        <noscript>Turn on JavaScript to use Campaign Field.</noscript>
      </main>
    </div>
    <script src="/app/browser-check.js" defer></script>
  </body>
</html>
