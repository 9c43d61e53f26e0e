.pswp {
  --pswp-bg: #010914;
  --pswp-placeholder-bg: #111d2e;
  --primary: #7fb6ff;
}
.pswp video {
  width: 100%;
  height: 100%;
}
.pswp__button .icon {
  display: block;
  width: 44px;
  height: 44px;
  margin: auto;
  padding: 10px;
  border-radius: 50%;
  background: rgb(17 29 46 / 86%);
  color: #ffffff;
  pointer-events: none;
}
.pswp--zoomed-in .icon-zoom-in,
.pswp:not(.pswp--zoomed-in) .icon-zoom-out {
  display: none;
}

.viewer-caption {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
  padding: 16px max(16px, calc(50% - 532px));
  background: rgb(1 9 20 / 86%);
}
.viewer-text {
  flex: 999 1 240px;
}
.viewer-description {
  overflow-y: auto;
  /* The half line shows that a longer caption scrolls. */
  max-height: calc(3.5 * 1.45em);
  margin-bottom: 6px;
  color: #ffffff;
  white-space: pre-line;
}
.viewer-description:empty {
  display: none;
}
.viewer-text .detail {
  color: #9fb1c7;
}
.viewer-downloads {
  display: flex;
  flex: 1 1 auto;
  flex-wrap: wrap;
  gap: 8px;
}
.viewer-downloads .button {
  flex: 1 1 auto;
  min-height: var(--touch-target);
  padding-inline: 16px;
  border-color: #1a2d45;
  background: #06142a;
  color: #ffffff;
}
.viewer-downloads .button:is(:hover, :active) {
  background: #1a2d45;
}
