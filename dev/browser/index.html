<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sheaf</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="phone">
      <div id="app"></div>
      <div id="system-bars" aria-hidden="true">
        <span class="time">9:41</span>
        <svg width="78" height="13" viewBox="0 0 78 13" fill="currentColor">
          <g class="signal">
            <rect y="8" width="3.2" height="4.5" rx="1" />
            <rect x="5" y="5.5" width="3.2" height="7" rx="1" />
            <rect x="10" y="3" width="3.2" height="9.5" rx="1" />
            <rect x="15" y="0.5" width="3.2" height="12" rx="1" />
          </g>
          <g class="wifi" fill="none" stroke="currentColor" stroke-width="2.2">
            <path d="M26.4 4.6a11 11 0 0 1 15.2 0M29.4 7.7a6.7 6.7 0 0 1 9.2 0" />
            <path d="m34 12.6-2.7-2.8a3.9 3.9 0 0 1 5.4 0z" fill="currentColor" stroke="none" />
          </g>
          <rect
            x="50.5"
            y="0.5"
            width="24"
            height="12"
            rx="3.8"
            fill="none"
            stroke="currentColor"
          />
          <rect x="52.3" y="2.3" width="20.4" height="8.4" rx="2.2" />
          <rect x="76" y="4.5" width="1.5" height="4" rx="0.75" />
        </svg>
        <span class="home-indicator"></span>
      </div>
    </div>
    <aside id="dev-panel" aria-label="Dev panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
