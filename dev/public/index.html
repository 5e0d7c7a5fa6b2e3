<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        background: #000;
        height: 100%;
      }
      /* The transform makes the phone-width body contain sheets and dialogs, which have a fixed position. */
      body {
        color: #fff;
        height: 100%;
        margin: 0 auto;
        max-width: 430px;
        overflow: hidden;
        transform: scale(1);
      }
      h1 {
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif !important;
      }
      #root {
        display: flex;
        height: 100%;
      }
      #root:empty::before {
        color: #a3aab8;
        content: 'Starting the preview…';
        font:
          17px -apple-system,
          'Segoe UI',
          Roboto,
          sans-serif;
        margin: auto;
      }
      .seeding #root:empty::before {
        content: 'Adding a year of demo records…';
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* The phone insets the buttons of a navigation bar. */
      div:has(> div > h1[style*='font-family']) {
        padding: 0 8px;
      }
      /* The thumb of a switch is white on the phone. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      /* NativeTabs draws at the top in a browser. These rules move it to where the phone has it. */
      [class*='nativeTabsContainer'] {
        flex-direction: column-reverse !important;
      }
      [class*='navigationMenuRoot'] {
        border-radius: 0 !important;
        flex-shrink: 0;
        height: 56px !important;
        max-width: none !important;
        position: static !important;
        transform: none !important;
      }
      [class*='navigationMenuTrigger'] {
        background: none !important;
        flex: 1;
        padding: 0 !important;
      }
      [class*='tabText'] {
        font-size: 11px !important;
      }
      /* NativeTabs draws no icons in a browser. These are code points of the Material font that expo-symbols loads. */
      [class*='tabText']::before {
        content: var(--icon) / '';
        display: block;
        font: 24px/28px MaterialSymbols_400Regular;
      }
      [id$='trigger-index'] {
        --icon: '\e88a';
      }
      [id$='trigger-records'] {
        --icon: '\ef6e';
      }
      [id$='trigger-trips'] {
        --icon: '\e531';
      }
      [id$='trigger-reports'] {
        --icon: '\e26b';
      }
      [id$='trigger-more'] {
        --icon: '\ef64';
      }
      [class*='tabContent'] {
        min-height: 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
