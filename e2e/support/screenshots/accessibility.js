import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

// These rules concern the HTML document and keyboard focus, which the app on a phone does not have.
const BROWSER_ONLY_RULES = [
  'aria-hidden-focus',
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
];

const checkAccessibility = async (page, state, disabledRules) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(disabledRules)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect.soft(descriptions, `accessibility of ${state}`).toEqual([]);
};

export const checkAppAccessibility = (page, state) =>
  checkAccessibility(page, state, BROWSER_ONLY_RULES);

export const checkPageAccessibility = (page, state) => checkAccessibility(page, state, []);
