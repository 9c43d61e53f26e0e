:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* A desktop browser reports zero for env(safe-area-inset-*), so elements that use it get a phone's values. */
[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 26px 0 30px;
  color: white;
  font:
    600 15px system-ui,
    sans-serif;
  pointer-events: none;
}

.status-bar::before {
  content: '9:41';
  flex: 1;
}

/* Over a photo, the text stays white. */
body:has([data-testid='camera-view'], [data-testid='project-hero']:not([style*='display: none'] *))
  .status-bar {
  mix-blend-mode: normal !important;
}
