const loadElement = (element, uri, eventName) =>
  new Promise((resolve, reject) => {
    element.addEventListener(eventName, () => resolve(element));
    element.addEventListener('error', () => reject(new Error(`Cannot decode ${uri}`)));
    element.src = uri;
  });

export const loadImage = async (uri) => {
  const element = await loadElement(new Image(), uri, 'load');
  return { element, width: element.naturalWidth, height: element.naturalHeight };
};

export const loadVideo = async (uri) => {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
  const element = await loadElement(video, uri, 'loadeddata');
  const { videoWidth: width, videoHeight: height, duration: durationS } = element;
  return { element, width, height, durationS };
};
