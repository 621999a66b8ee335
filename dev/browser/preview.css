/* react-native-web's system font stack starts with this name. */
@font-face {
  font-family: '-apple-system';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#e7e8ec, #08080a);
  --top-inset: 47px;
  --bottom-inset: 34px;
  --phone-margin: 0px;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font-family: '-apple-system', system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#phone {
  position: relative;
  height: 100%;
  overflow: clip;
  background: light-dark(#f7f8fa, #101010);
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  isolation: isolate;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* A phone draws neither permanent scroll bars nor a focus ring around a text field. */
#app * {
  scrollbar-width: none;
}

#app :is(input, textarea) {
  outline: none;
}

/* A browser scrolls a sheet's `overflow: hidden` frame to reveal a control; a phone does not. */
#app [style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

/* San Francisco tightens its tracking at text sizes, and Inter does not. */
#app :is(div, h1, input, textarea) {
  letter-spacing: -0.011em;
}

/* react-native-web draws an old Android switch: a track, a thumb and a hidden input. */
#app div:has(> input[role='switch']) {
  width: 48px !important;
  height: 29px !important;

  > div:first-child {
    height: 100%;
    border-radius: 15px !important;
  }

  > div:nth-child(2) {
    left: 2px;
    width: 25px !important;
    height: 25px !important;
    margin: 0 !important;
    background: #fff !important;
  }

  &:has(:checked) > div:nth-child(2) {
    left: 21px;
  }
}

#dev-panel,
#system-bars {
  display: none;
}

#system-bars {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  justify-content: space-between;
  padding: 17px 28px 0 50px;
  color: light-dark(#111827, #f3f4f6);
  font-size: 16px;
  font-weight: 600;
  line-height: 14px;
  pointer-events: none;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

[data-network='offline'] .signal,
:root:not([data-network='wifi']) .wifi {
  opacity: 0.25;
}

.has-system-bars #system-bars {
  display: flex;
}

/* react-native-safe-area-context reads the window's insets from the padding of this element. */
.has-system-bars body > div[style*='safe-area-inset-top'] {
  padding-top: calc(var(--phone-margin) + var(--top-inset)) !important;
  padding-bottom: calc(var(--phone-margin) + var(--bottom-inset)) !important;
}

.has-frame {
  --phone-height: min(844px, 100vh - 48px);
  --phone-margin: calc((100vh - var(--phone-height)) / 2);

  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 56px;
    background: var(--page);
  }

  #phone {
    flex: none;
    width: 390px;
    height: var(--phone-height);
    border-radius: 48px;
    box-shadow:
      0 0 0 9px #0b0c0e,
      0 0 0 11px light-dark(#6f747d, #3d4046),
      0 24px 60px 8px rgb(17 24 39 / 25%);
  }

  #dev-panel {
    display: block;
  }
}
