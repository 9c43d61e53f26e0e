.pswp {
  --pswp-bg: #010914;
  --pswp-placeholder-bg: #111d2e;
  --pswp-icon-color-secondary: #010914;
  --primary: #7fb6ff;
}
.pswp video {
  width: 100%;
  height: 100%;
}

.viewer-caption {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 24px;
  padding: 16px max(16px, calc(50% - 532px));
  background: rgb(1 9 20 / 86%);
}
.viewer-text {
  flex: 1 1 240px;
  overflow-y: auto;
  max-height: 28vh;
  color: #ffffff;
  white-space: pre-line;
}
.viewer-text .detail {
  color: #9fb1c7;
}
.viewer-downloads {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.viewer-downloads .button {
  min-height: var(--touch-target);
  padding-inline: 16px;
  border-color: #1a2d45;
  background: #06142a;
  color: #ffffff;
}
.viewer-downloads .button:is(:hover, :active) {
  background: #1a2d45;
}
