:root {
  --background: #f3f6fa;
  --surface: #ffffff;
  --input: #e7edf5;
  --border: #d3ddea;
  --text: #06142a;
  --body: #2b3c52;
  --muted: #52647b;
  --primary: #0b5fd0;
  --primary-pressed: #094ca6;
  --success: #1e7a35;
  --warning: #8f5400;
  --danger: #c22b2b;
  --radius: 12px;
  --touch-target: 48px;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--surface);
  color: var(--body);
  font:
    1rem/1.45 -apple-system, 'Segoe UI', Roboto, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2 {
  color: var(--text);
  line-height: 1.2;
}
h1 {
  font-size: clamp(1.75rem, 4vw, 2.375rem);
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.25rem;
  letter-spacing: -0.01em;
}
main {
  flex: 1;
}

.container {
  width: 100%;
  max-width: 1152px;
  margin-inline: auto;
  padding-inline: clamp(16px, 4vw, 44px);
}
.detail {
  color: var(--muted);
  font-size: 0.875rem;
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.masthead {
  border-bottom: 1px solid var(--border);
}
.footer {
  margin-top: 48px;
  border-top: 1px solid var(--border);
}
.masthead .container,
.footer .container {
  padding-block: clamp(12px, 2vw, 20px);
}
.masthead .container {
  display: flex;
  align-items: center;
  gap: 12px;
}
.masthead-text,
.footer .container {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 16px;
}
.masthead .detail {
  font-size: clamp(0.75rem, 3.4vw, 0.875rem);
}
.company-logo {
  max-width: 140px;
  object-fit: contain;
}
.company-initials {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 10px;
  background: var(--text);
  color: var(--surface);
  font-size: 0.875rem;
  font-weight: 700;
}
.company-name {
  color: var(--text);
  font-size: clamp(1rem, 2vw, 1.125rem);
  font-weight: 600;
  line-height: 1.25;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: var(--radius);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  text-wrap: balance;
  overflow-wrap: normal;
  cursor: pointer;
}
.button-primary {
  background: var(--primary);
  color: var(--surface);
}
.button-primary:is(:hover, :active) {
  background: var(--primary-pressed);
}
.button-secondary {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}
.button-secondary:is(:hover, :active) {
  background: var(--background);
}

.field {
  display: grid;
  gap: 8px;
  width: 100%;
  text-align: start;
}
.field label {
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 600;
}
.field input {
  width: 100%;
  min-height: 52px;
  padding-inline: 16px;
  border: 1px solid var(--muted);
  border-radius: var(--radius);
  color: var(--text);
  font: inherit;
  outline-offset: -1px;
}
.field input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}

.centered {
  display: grid;
  place-items: center;
  padding: 16px;
  background: var(--background);
}
.notice {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 40px clamp(20px, 6vw, 40px);
  text-align: center;
}
.notice h1 {
  font-size: 1.5rem;
}
.notice > :is(h1, p) {
  text-wrap: balance;
}
.notice .field {
  margin-top: 12px;
}
.notice .button {
  width: 100%;
  margin-top: 4px;
}
.notice-icon {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--input);
  color: var(--primary);
}
.notice-icon .icon {
  width: 30px;
  height: 30px;
}
.card {
  width: 100%;
  max-width: 440px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
