export const DEMO_SUPPORT_CHAT_URL = 'https://support.example.com/chat';

/** Shows a priority mark when its URL has `priority=1`. Messages stay in the page. */
export const SUPPORT_CHAT_HTML = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Demo support chat</title>
<style>
  :root { color-scheme: light dark; --page: #ffffff; --text: #111827; --subtle: #5f6775;
    --fill: #edeff2; --accent: #0e6b5e; --accent-fill: #e1f0ec; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #1e1e20; --text: #f3f4f6; --subtle: #9fa5b0;
      --fill: #2c2c30; --accent: #63cdb8; --accent-fill: #14302b; }
  }
  * { box-sizing: border-box; }
  html, body, main { height: 100%; margin: 0; }
  body { background: var(--page); color: var(--text);
    font: 15px/1.4 'Inter Variable', system-ui, sans-serif; }
  main { display: flex; flex-direction: column; gap: 12px; padding: 16px; }
  header, form { display: flex; align-items: center; gap: 8px; }
  h1 { flex: 1; margin: 0; font-size: 16px; }
  small { display: block; color: var(--subtle); font-size: 13px; font-weight: 400; }
  a { color: var(--accent); }
  #priority { padding: 4px 10px; border-radius: 999px; background: var(--accent-fill);
    color: var(--accent); font-size: 12px; font-weight: 600; }
  #messages { flex: 1; overflow-y: auto; }
  p { width: fit-content; max-width: 85%; margin: 8px 0; padding: 10px 14px;
    border-radius: 18px; background: var(--fill); overflow-wrap: anywhere; }
  p.sent { margin-left: auto; background: var(--accent-fill); }
  input, button { height: 44px; padding: 0 16px; border: 0; border-radius: 22px; font: inherit; }
  input { flex: 1; min-width: 0; background: var(--fill); color: inherit; }
  input::placeholder { color: var(--subtle); }
  button { background: var(--text); color: var(--page); font-weight: 600; }
</style>
</head>
<body>
<main>
  <header>
    <h1>Sheaf support<small>Demo chat. Nobody reads these messages.</small></h1>
    <span id="priority" hidden>Priority</span>
  </header>
  <div id="messages" role="log">
    <p>Hi! What can we help with?</p>
    <p>Many questions are answered in the <a href="https://example.com/help">help center</a>.</p>
  </div>
  <form>
    <input name="message" aria-label="Message" placeholder="Write a message" required>
    <button>Send</button>
  </form>
</main>
<script>
  const isPriority = new URL(document.baseURI).searchParams.get('priority') === '1';
  document.getElementById('priority').hidden = !isPriority;
  document.querySelector('form').addEventListener('submit', event => {
    event.preventDefault();
    const message = document.createElement('p');
    message.className = 'sent';
    message.textContent = event.target.message.value;
    document.getElementById('messages').append(message);
    event.target.reset();
  });
</script>
</body>
</html>`;
