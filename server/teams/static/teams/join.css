:root {
  --background: #010914;
  --surface: #06142a;
  --input: #111d2e;
  --border: #1a2d45;
  --text: #ffffff;
  --body: #c5d0dc;
  --accent: #7fb6ff;
  --primary: #2f8cff;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  min-height: 100dvh;
  padding: 32px 16px;
  background: radial-gradient(circle at 20% 0, #0b3268, transparent 480px) var(--background);
  color: var(--body);
  font:
    16px/1.5 -apple-system, 'Segoe UI', Roboto, system-ui, sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

main {
  width: 100%;
  max-width: 420px;
  margin: auto;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--text);
  font-size: 18px;
  font-weight: 700;
}

h1 {
  margin: 32px 0 12px;
  color: var(--text);
  font-size: 28px;
  line-height: 1.2;
  text-wrap: balance;
}

h2 {
  color: var(--text);
  font-size: 16px;
}

.button {
  display: block;
  margin: 24px 0;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--background);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button:hover,
.button:active {
  background: var(--accent);
}

section {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

ol {
  padding-left: 24px;
}

li {
  margin-top: 12px;
  padding-left: 4px;
}

li::marker {
  color: var(--accent);
  font-weight: 700;
}

code {
  display: block;
  margin-top: 16px;
  padding: 12px;
  border-radius: 8px;
  background: var(--input);
  color: var(--accent);
  font-size: 13px;
  -webkit-user-select: all;
  user-select: all;
}
