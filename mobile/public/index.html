<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Grain-free recipes, a weekly plan and a shopping list that work offline."
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#F8F9FA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0F0F0F" media="(prefers-color-scheme: dark)" />
    <title>Arrowroot</title>
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
        background: light-dark(#f8f9fa, #0f0f0f);
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      /* React Native's defaults, for src/components/primitives. Any style outweighs them. */
      :where(.view, .text) {
        position: relative;
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
      }
      :where(.view) {
        z-index: 0;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.text) {
        font-weight: normal;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.text > .text) {
        white-space: inherit;
      }
      :where(.picture) {
        width: 100%;
        height: 100%;
        object-fit: cover;
      }
      button:enabled {
        cursor: pointer;
        touch-action: manipulation;
      }
      button:enabled:active {
        opacity: 0.65;
      }
      :focus-visible {
        outline: 2px solid light-dark(#2e2e2e, #f2f2f7);
        outline-offset: -2px;
      }
      :is(input, textarea, select):focus-visible {
        outline-color: light-dark(#4f7d00, #a5d66a);
      }
      /* For SheetFrame.js: from below its container until the two end together. */
      @keyframes sheet-in {
        from {
          transform: translateY(100cqh);
          animation-timing-function: cubic-bezier(0.33, 1, 0.68, 1);
        }
        to {
          transform: translateY(max(0px, 100cqh - 100%));
        }
      }
    </style>
  </head>
  <body>
    <noscript>Arrowroot needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
