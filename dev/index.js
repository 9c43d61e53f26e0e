import { registerRootComponent } from 'expo';

import App from '../App';
import { createBrowserControls, createBrowserState } from './fakes/browser/browserState';
import { createBrowserServices } from './fakes/browser/createBrowserServices';
import PhoneStatusBar from './panel/PhoneStatusBar';
import PreviewPage from './panel/PreviewPage';

import './preview.css';

const MIN_FRAME_WINDOW_WIDTH_PX = 700;

const shouldShowFrame = () => {
  // Navigation rewrites the query string, so the choice is stored for reloads.
  if (new URLSearchParams(window.location.search).get('frame') === 'none') {
    sessionStorage.setItem('frame', 'none');
  }
  return (
    window.self === window.top &&
    window.innerWidth >= MIN_FRAME_WINDOW_WIDTH_PX &&
    sessionStorage.getItem('frame') !== 'none'
  );
};

const startPreview = async () => {
  const deviceState = createBrowserState();
  const controls = createBrowserControls(deviceState);
  window.deviceControls = controls;
  const settings = await (await fetch('/preview-settings.json')).json();

  if (shouldShowFrame()) {
    // The frame loads this page again in an iframe, which gives the app a phone-sized window.
    registerRootComponent(() => (
      <PreviewPage deviceState={deviceState} controls={controls} settings={settings} />
    ));
    return;
  }

  const services = await createBrowserServices({
    deviceState,
    apiUrl: settings.apiUrl,
    previewUrl: settings.previewUrl,
  });
  registerRootComponent(() => (
    <>
      <App services={services} />
      <PhoneStatusBar deviceState={deviceState} />
    </>
  ));
};

startPreview();
