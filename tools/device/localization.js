import { getCalendars, getLocales } from 'expo-localization';

export const localization = {
  getLocale: () => {
    const [{ languageCode, languageTag, regionCode, measurementSystem }] = getLocales();
    return { languageCode, languageTag, regionCode, measurementSystem };
  },
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
