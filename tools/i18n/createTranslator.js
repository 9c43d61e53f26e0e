import { I18n } from 'i18n-js';

import en from '../../locales/en';
import es from '../../locales/es';
import fr from '../../locales/fr';
import { createDateFormatters } from './dateFormatters';
import { DEFAULT_LANGUAGE, resolveLanguage } from './languages';
import { createUnitFormatters } from './unitFormatters';

const selectFrenchPluralKeys = (_i18n, count) => {
  if (count === 0) return ['zero', 'one'];
  return count < 2 ? ['one'] : ['other'];
};

/** Words follow `languageSetting`. Date order, separators and units follow the phone's region. */
export const createTranslator = ({ languageSetting, deviceLocale, timeZone, clock }) => {
  const language = resolveLanguage(languageSetting, deviceLocale);
  const { regionCode, measurementSystem } = deviceLocale;
  const localeTag = regionCode ? `${language}-${regionCode}` : language;

  const i18n = new I18n(
    { en, es, fr },
    { locale: language, defaultLocale: DEFAULT_LANGUAGE, enableFallback: true },
  );
  const t = (key, values) => i18n.t(key, values);
  const unitFormatters = createUnitFormatters({ t, localeTag, measurementSystem });

  i18n.pluralization.register('fr', selectFrenchPluralKeys);
  // The default makes one pass per placeholder, which would expand "{{count}}" in a project name.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(i18n.placeholder, (_placeholder, name) =>
      name === 'count' ? unitFormatters.formatNumber(values.count) : (values[name] ?? ''),
    );

  const getErrorMessage = (errorOrCode, area, { hasRetryButton = false } = {}) => {
    // errors.unknown ends with the same words as a retry button's label.
    const unknownErrorKey = hasRetryButton ? 'errors.unknownShort' : 'errors.unknown';
    const code = typeof errorOrCode === 'string' ? errorOrCode : errorOrCode?.code;
    const [fieldCode] = Object.values(errorOrCode?.fields ?? {}).flat();
    const fallbackKeys = [`${area}.errors.${code}`, `errors.${code}`, unknownErrorKey];
    return t(`${area}.errors.${fieldCode}`, { defaults: fallbackKeys.map((scope) => ({ scope })) });
  };

  return {
    t,
    language,
    localeTag,
    getErrorMessage,
    ...unitFormatters,
    ...createDateFormatters({ t, localeTag, deviceTimeZone: timeZone, clock }),
  };
};
