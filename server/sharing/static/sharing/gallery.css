.overview {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 20px 32px;
  padding-top: clamp(24px, 4vw, 40px);
}
.overview > :first-child {
  flex: 999 1 240px;
}
.overview-actions {
  display: flex;
  flex: 1 1 auto;
  flex-direction: row-reverse;
  gap: 8px;
}
.overview-actions .button-primary {
  flex: 1 1 auto;
}
.subtitle {
  display: flex;
  flex-wrap: wrap;
  column-gap: 0.9em;
  overflow: hidden;
  margin-top: 8px;
  color: var(--muted);
  font-size: clamp(1rem, 2vw, 1.125rem);
}
.subtitle span {
  position: relative;
}
/* The separator is in the column gap, so .subtitle clips it at the start of each line. */
.subtitle span::before {
  content: '·';
  position: absolute;
  right: 100%;
  width: 0.9em;
  text-align: center;
}

#sections > section {
  margin-top: 32px;
}
#sections > .notice {
  align-content: center;
  min-height: 45vh;
  margin-top: 24px;
  border-radius: var(--radius);
  background: var(--background);
}
section h2 {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  margin-bottom: 16px;
}
.stage {
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--input);
  color: var(--body);
  font-size: 0.875rem;
  font-weight: 600;
  letter-spacing: 0;
}

.grid,
.pair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px clamp(8px, 2vw, 20px);
}
.pair {
  grid-column: 1 / -1;
}

.tile-media {
  position: relative;
  display: block;
  overflow: hidden;
  aspect-ratio: 4 / 3;
  border-radius: var(--radius);
  background: var(--input);
  cursor: zoom-in;
  /* Off-screen tiles skip rendering, which keeps scrolling smooth after many pages. */
  content-visibility: auto;
}
.tile-media img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.tile-media:is(:hover, :active) img {
  filter: brightness(0.92);
}
.tile-placeholder {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  cursor: auto;
}
.tile figcaption {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
}
.tile-text {
  display: grid;
  align-content: center;
  min-width: 0;
  min-height: var(--touch-target);
}
.tile-caption {
  display: -webkit-box;
  overflow: hidden;
  margin-top: 8px;
  color: var(--text);
  line-height: 1.3;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.badge {
  position: absolute;
  left: 8px;
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 999px;
  background: rgb(1 9 20 / 78%);
  color: #ffffff;
  font-size: 0.8125rem;
  font-weight: 600;
}
.badge .icon {
  width: 14px;
  height: 14px;
}
.badge-stage {
  top: 8px;
}
.badge-video {
  bottom: 8px;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  margin-right: -8px;
  border-radius: 50%;
  color: var(--primary);
  cursor: pointer;
}
.icon-button:is(:hover, :active),
.menu[open] .icon-button {
  background-color: var(--input);
}
.icon-button::-webkit-details-marker {
  display: none;
}
.menu {
  position: relative;
  flex: none;
}
.menu-items {
  position: absolute;
  z-index: 1;
  right: 0;
  overflow: hidden;
  width: min(50vw - 20px, 220px);
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
  box-shadow: 0 8px 24px rgb(6 20 42 / 14%);
}
.menu-items a {
  display: flex;
  align-items: center;
  min-height: var(--touch-target);
  padding: 4px 16px;
  color: var(--text);
  text-decoration: none;
  outline-offset: -4px;
}
.menu-items a:is(:hover, :active) {
  background: var(--background);
}

#next-page {
  display: flex;
  max-width: 320px;
  margin: 32px auto 0;
}

@media (min-width: 720px) {
  .grid {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }
}

@media (max-width: 719px) {
  .tile-caption {
    font-size: 0.875rem;
  }
  .menu-items a {
    padding-inline: 12px;
    font-size: 0.875rem;
  }
  .tile .detail {
    font-size: 0.8125rem;
  }
  .overview-actions .button {
    padding-inline: 14px;
  }
}

@media (max-width: 519px) {
  .overview-actions {
    flex-direction: column;
    gap: 0;
  }
  .overview-actions .check-button {
    min-height: var(--touch-target);
    border: 0;
    color: var(--primary);
  }
  #sections > section:first-child {
    margin-top: 12px;
  }

  /* The download control moves onto the photo, which leaves the caption the tile's whole width. */
  .tile figcaption {
    position: relative;
  }
  .tile figcaption > :is(.icon-button, .menu) {
    position: absolute;
    right: 0;
    bottom: 100%;
  }
  .tile figcaption .icon-button {
    margin: 0;
    padding: 7px;
    background: var(--surface) content-box;
  }
  .tile-text {
    min-height: 32px;
  }
}

/* Without the viewer, the grid is the only place where a caption can be read in full. */
@media (scripting: none), print {
  .tile-caption {
    display: block;
  }
}
