:root {
  --text: #06142a;
  --muted: #52647b;
  --accent: #0b5fd0;
  --warning: #8f5400;
  --border: #d3ddea;
  --panel: #f3f6fa;
  --gutter: max(16px, 4vw, (100vw - 1120px) / 2);
}

body {
  margin: 0;
  background: #fff;
  color: var(--text);
  font:
    16px/1.45 -apple-system, 'Segoe UI', Roboto, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  align-items: baseline;
  justify-content: space-between;
  padding: 20px var(--gutter);
  border-bottom: 1px solid var(--border);
}

main {
  padding: 32px var(--gutter) 64px;
}

h1 {
  margin: 0 0 4px;
  font-size: clamp(28px, 5vw, 38px);
  line-height: 1.15;
}

h2 {
  margin: 40px 0 12px;
  font-size: 20px;
}

p,
dd,
figure {
  margin: 0;
}

a {
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

dl {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 40px;
  margin: 20px 0 0;
}

dd {
  font-weight: 600;
}

dt,
.detail {
  color: var(--muted);
  font-size: 14px;
  font-weight: 400;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr));
  gap: 24px 12px;
}

.pair {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

/* A section's only photo has its caption beside it. */
@media (min-width: 720px) {
  .grid > :only-child {
    grid-column: 1 / -1;
  }

  .grid > :only-child > figure:only-child {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 12px;
  }
}

img,
video {
  display: block;
  width: 100%;
  margin-bottom: 8px;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  background: var(--panel);
  object-fit: contain;
}

audio {
  width: 100%;
  height: 36px;
  margin-top: 8px;
}

.caption {
  margin-bottom: 4px;
  white-space: pre-line;
}

.facts,
.tags {
  display: flex;
  flex-wrap: wrap;
  font-size: 13px;
}

.facts {
  column-gap: 12px;
}

.tags {
  gap: 4px;
  margin-top: 8px;
}

.tags span {
  padding: 2px 10px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--panel);
}

.rows {
  margin: 12px 0 0;
  padding: 0 16px;
  border-radius: 12px;
  background: var(--panel);
  list-style: none;
}

.rows li {
  padding: 12px 0;
}

.rows li + li {
  border-top: 1px solid var(--border);
}

.back-link {
  display: inline-block;
  margin: -12px 0 4px;
  padding: 12px 0;
}

.back-link::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin: 0 6px 0 2px;
  border: solid;
  border-width: 0 0 2px 2px;
  transform: rotate(45deg);
}

.documents {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(240px, 100%), 1fr));
  column-gap: 12px;
}

.links {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr));
  gap: 12px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.links.full-width {
  grid-template-columns: 1fr;
}

h1 + .links {
  margin-top: 24px;
}

.links li {
  position: relative;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.links li:hover {
  background: var(--panel);
}

/* Extends the link over its card. */
.links a::after {
  content: '';
  position: absolute;
  inset: 0;
}

.internal {
  color: var(--warning);
  font-weight: 600;
}
