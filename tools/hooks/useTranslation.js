import { createContext, useContext } from 'react';

export const TranslationContext = createContext(null);

/** Returns the result of `createTranslator` for the current language. */
export const useTranslation = () => useContext(TranslationContext);
