#dev-panel {
  --text: light-dark(#111827, #f3f4f6);
  --subtle: light-dark(#555d6b, #9fa5b0);
  --surface: light-dark(#ffffff, #1a1a1d);
  --fill: light-dark(#edeff2, #2a2a2e);
  --accent: light-dark(#0e6b5e, #63cdb8);

  width: min(700px, 100vw - 510px);
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  color: var(--text);
  font-size: 13px;
  line-height: 18px;
  scrollbar-width: thin;

  * {
    box-sizing: border-box;
  }

  header {
    display: flex;
    align-items: center;
    gap: 12px;
    margin-bottom: 20px;
  }

  img {
    width: 42px;
    border-radius: 10px;
  }

  h1 {
    margin: 0 0 2px;
    font-size: 18px;
    line-height: 22px;
  }

  h2 {
    margin: 0 0 6px 4px;
    color: var(--subtle);
    font-size: 13px;
    font-weight: 600;
  }

  p {
    margin: 0;
    color: var(--subtle);
  }

  a {
    color: var(--accent);
  }

  .sections {
    columns: 320px;
    column-gap: 16px;
  }

  section {
    padding-bottom: 16px;
    break-inside: avoid;
  }

  .card {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 14px;
    border-radius: 16px;
    background: var(--surface);
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 24px;
    white-space: nowrap;
  }

  .row span {
    overflow: hidden;
    color: var(--subtle);
    text-overflow: ellipsis;
  }

  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-top: 4px;
  }

  :is(button, select, textarea) {
    padding: 6px 10px;
    border: 0;
    border-radius: 10px;
    background: var(--fill);
    color: inherit;
    font: inherit;
  }

  select {
    width: 204px;
    text-overflow: ellipsis;
  }

  textarea {
    resize: none;
  }

  button {
    font-weight: 500;
    cursor: pointer;
  }

  button:hover {
    background: color-mix(in srgb, var(--fill), var(--text) 8%);
  }

  button:active {
    opacity: 0.7;
  }

  .notification {
    font-weight: 400;
    text-align: left;
  }

  [role='switch'] {
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: radial-gradient(circle, #fff 8.5px, transparent 9px) left / 22px no-repeat
      light-dark(#c4c9d1, #4a4c53);
    cursor: pointer;
    transition: background 120ms;
    appearance: none;
  }

  [role='switch']:checked {
    background-color: var(--accent);
    background-position: right;
  }
}
