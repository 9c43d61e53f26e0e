.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 0;
  padding: 16px;
  background: #1b2330;
  color: #c5d0dc;
  color-scheme: dark;
  font:
    13px system-ui,
    sans-serif;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #000;
  border-radius: 52px;
  background: #010914;
  box-shadow: 0 0 0 2px #3a4658;
}

.panel {
  display: grid;
  gap: 10px;
  width: 440px;
  max-height: 100%;
  overflow-y: auto;
}

.panel h1 {
  margin: 0;
  color: #fff;
  font-size: 18px;
}

.panel h2 {
  margin: 0;
  color: #9fb1c7;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.panel section {
  display: grid;
  gap: 6px;
  padding: 12px;
  border: 1px solid #1a2d45;
  border-radius: 12px;
  background: #06142a;
}

.panel .row {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0;
}

.panel .row > span {
  flex: 0 0 88px;
}

.panel .row > span::first-letter {
  text-transform: uppercase;
}

.panel :is(input, select, .segments) {
  box-sizing: border-box;
  flex: 1;
  width: 0;
  height: 30px;
  border: 0;
  border-radius: 8px;
  background: #111d2e;
  color: #fff;
  font: inherit;
}

.panel :is(input:not([type='range']), select) {
  padding: 0 10px;
}

.panel .segments {
  display: flex;
  padding: 2px;
}

.panel button {
  flex: 1;
  border: 0;
  border-radius: 6px;
  background: none;
  color: #c5d0dc;
  font: inherit;
  cursor: pointer;
}

.panel button[aria-pressed='true'] {
  background: #fff;
  color: #010914;
  font-weight: 600;
}

.panel code {
  color: #7fb6ff;
  font-size: 12px;
  user-select: all;
}
