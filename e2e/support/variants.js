export const THEMES = ['dark', 'light'];

export const LANGUAGE_TAGS = { en: 'en-US', es: 'es-MX', fr: 'fr-CA' };

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

export const SCREENSHOT_SIZES = {
  phone: { viewport: VIEWPORTS.phone },
  small: { viewport: VIEWPORTS.small },
  tablet: { viewport: VIEWPORTS.tablet },
  'large-text': { viewport: VIEWPORTS.phone, textScale: 1.3 },
};

export const DESKTOP_VIEWPORT = { width: 1280, height: 844 };
