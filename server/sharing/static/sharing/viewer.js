// Opens a tile in PhotoSwipe. Dispatches `pagerequested` on #sections near the last loaded tile.

const PAGE_REQUEST_DISTANCE = 4;
const TOOLBAR_HEIGHT_PX = 60;
const CAPTION_HEIGHT_PX = 96;
const VIDEO_CONTROLS_HEIGHT_PX = 72;

const sections = document.getElementById('sections');
const captionTemplate = document.getElementById('viewer-caption');
const downloadTemplate = document.getElementById('viewer-download');

const buildSlide = (element) => ({
  element,
  type: element.dataset.playbackUrl ? 'video' : 'image',
  src: element.dataset.previewUrl,
  msrc: element.querySelector('img').currentSrc,
  width: Number(element.dataset.width),
  height: Number(element.dataset.height),
  alt: element.querySelector('img').alt,
  thumbCropped: true,
});

const listSlides = () => [...sections.querySelectorAll('a.tile-media')].map(buildSlide);

const buildIconHtml = (name) =>
  `<svg class="icon icon-${name}" aria-hidden="true"><use href="#icon-${name}"/></svg>`;

const buildDownloadButton = (link) => {
  const button = downloadTemplate.content.firstElementChild.cloneNode(true);
  button.href = link.href;
  button.append(link.dataset.downloadLabel);
  return button;
};

const buildCaption = (element) => {
  const tile = element.closest('.tile');
  const caption = captionTemplate.content.cloneNode(true);
  const [text, details] = caption.querySelectorAll('p');
  text.textContent = tile.querySelector('.tile-caption')?.textContent;
  details.textContent = [tile.querySelector('.badge-stage')?.textContent, element.dataset.details]
    .filter(Boolean)
    .join(' · ');
  caption
    .querySelector('.viewer-downloads')
    .append(...[...tile.querySelectorAll('[data-download-label]')].map(buildDownloadButton));
  return caption;
};

const addCaptions = (viewer) => {
  viewer.on('uiRegister', () =>
    viewer.ui.registerElement({
      className: 'viewer-caption pswp__hide-on-close',
      appendTo: 'root',
      onInit: (container) => {
        // PhotoSwipe cancels wheel events, which would stop a long caption from scrolling.
        container.addEventListener('wheel', (event) => event.stopPropagation());
        viewer.on('change', () =>
          container.replaceChildren(buildCaption(viewer.currSlide.data.element)),
        );
      },
    }),
  );
};

const addVideoPlayback = (viewer) => {
  viewer.on('contentLoad', (event) => {
    const { content } = event;
    if (content.type === 'video') {
      event.preventDefault();
      content.element = Object.assign(document.createElement('video'), {
        src: content.data.element.dataset.playbackUrl,
        poster: content.data.src,
        preload: 'none',
        controls: true,
        playsInline: true,
      });
    }
  });
  // play() rejects where the browser blocks autoplay, which leaves the poster and its play button.
  viewer.on('contentActivate', ({ content }) => content.element?.play?.().catch(() => {}));
  viewer.on('contentDeactivate', ({ content }) => content.element?.pause?.());
  viewer.on('pointerDown', (event) => {
    const { target, clientY } = event.originalEvent;
    const isOnVideoControls =
      target instanceof HTMLVideoElement &&
      clientY > target.getBoundingClientRect().bottom - VIDEO_CONTROLS_HEIGHT_PX;
    if (isOnVideoControls) {
      event.preventDefault();
    }
  });
};

const addPaging = (viewer) => {
  const appendSlides = () => {
    const firstNewIndex = viewer.getNumItems();
    viewer.options.dataSource = listSlides();
    viewer.refreshSlideContent(firstNewIndex);
  };
  sections.addEventListener('pageappended', appendSlides);
  viewer.on('destroy', () => sections.removeEventListener('pageappended', appendSlides));
  viewer.on('change', () => {
    if (viewer.getNumItems() - viewer.currIndex <= PAGE_REQUEST_DISTANCE) {
      sections.dispatchEvent(new Event('pagerequested'));
    }
  });
};

// A history entry lets the phone's back gesture close the viewer instead of leaving the gallery.
const addBackNavigation = (viewer) => {
  const closeViewer = () => viewer.close();
  history.pushState({ isViewerOpen: true }, '');
  window.addEventListener('popstate', closeViewer);
  viewer.on('destroy', () => {
    window.removeEventListener('popstate', closeViewer);
    if (history.state?.isViewerOpen) {
      history.back();
    }
  });
};

const openViewer = async (element) => {
  const { default: PhotoSwipe } = await import(sections.dataset.viewerModuleUrl);
  const slides = listSlides();
  const viewer = new PhotoSwipe({
    dataSource: slides,
    index: slides.findIndex((slide) => slide.element === element),
    loop: false,
    // The total would count only the pages loaded so far.
    counter: false,
    bgOpacity: 1,
    wheelToZoom: true,
    padding: { top: TOOLBAR_HEIGHT_PX, bottom: CAPTION_HEIGHT_PX, left: 0, right: 0 },
    closeSVG: buildIconHtml('close'),
    zoomSVG: buildIconHtml('zoom-in') + buildIconHtml('zoom-out'),
    arrowPrevSVG: buildIconHtml('back'),
    arrowNextSVG: buildIconHtml('forward'),
    closeTitle: sections.dataset.closeTitle,
    zoomTitle: sections.dataset.zoomTitle,
    arrowPrevTitle: sections.dataset.previousTitle,
    arrowNextTitle: sections.dataset.nextTitle,
    errorMsg: sections.dataset.errorMessage,
  });
  addCaptions(viewer);
  addVideoPlayback(viewer);
  addPaging(viewer);
  addBackNavigation(viewer);
  viewer.init();
  viewer.element.setAttribute('aria-label', sections.dataset.viewerTitle);
};

sections.addEventListener('click', (event) => {
  const element = event.target.closest('a.tile-media');
  if (!element || event.metaKey || event.ctrlKey || event.shiftKey) {
    return;
  }
  event.preventDefault();
  const isRepeatedClick = event.detail > 1;
  if (!isRepeatedClick) {
    openViewer(element).catch(() => location.assign(element.href));
  }
});
