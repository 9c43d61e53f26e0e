export const DEFAULT_LANGUAGE = 'en';

// Each name is in its own language, so that it is readable whatever the current one is.
export const LANGUAGE_NAMES = { en: 'English', es: 'Español', fr: 'Français' };

export const resolveLanguage = (languageSetting, deviceLocale) => {
  const language = languageSetting === 'system' ? deviceLocale.languageCode : languageSetting;
  return language in LANGUAGE_NAMES ? language : DEFAULT_LANGUAGE;
};
