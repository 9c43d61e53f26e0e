// A browser has no system text size, so this zooms each text that a phone would enlarge.
// Icons, and the labels of the main tabs, keep their size on a phone too.
const TEXT_SELECTOR = ':is([dir="auto"], input, textarea)';
const FIXED_SIZE_SELECTOR = '[style*="ionicons"], [role="tab"]:has([style*="ionicons"]) *';

const adoptRules = (rules) => {
  document.adoptedStyleSheets = rules.map((rule) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(rule);
    return styleSheet;
  });
};

export const setTextScale = (page, scale) => {
  const rule = `${TEXT_SELECTOR}:not(${FIXED_SIZE_SELECTOR}) { zoom: ${scale} }`;
  return page.evaluate(adoptRules, scale === 1 ? [] : [rule]);
};
