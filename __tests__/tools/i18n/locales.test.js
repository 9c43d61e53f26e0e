import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import en from '../../../locales/en';
import es from '../../../locales/es';
import fr from '../../../locales/fr';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const PLURAL_SUFFIX_PATTERN = /\.(zero|one|other)$/;
// Matches the first argument of t(), and properties such as `titleKey: 'tags.title'`.
const KEY_USAGE_PATTERN = /(?:\bt\(\s*|[kK]ey: )'(\w+(?:\.\w+)+)'/g;

const flattenMessages = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );

// A singular form may spell out its number, so {{count}} is compared in the other forms only.
const listPlaceholders = (key, message) =>
  [...new Set(message.match(/{{\w+}}/g))]
    .filter((placeholder) => placeholder !== '{{count}}' || !/\.(zero|one)$/.test(key))
    .sort()
    .join();

const listUsedKeys = (directory) =>
  readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(ROOT_DIRECTORY, directory, fileName), 'utf8'))
    .flatMap((source) => Array.from(source.matchAll(KEY_USAGE_PATTERN), (match) => match[1]));

const englishMessages = new Map(flattenMessages(en));

describe.each([
  ['Spanish', new Map(flattenMessages(es))],
  ['French', new Map(flattenMessages(fr))],
])('%s', (_languageName, messages) => {
  it('has every English key', () => {
    expect([...englishMessages.keys()].filter((key) => !messages.get(key))).toEqual([]);
  });

  it('has no key that English lacks', () => {
    expect([...messages.keys()].filter((key) => !englishMessages.has(key))).toEqual([]);
  });

  it('uses the placeholders of the English message', () => {
    const mismatches = [...messages].filter(
      ([key, message]) =>
        listPlaceholders(key, message) !==
        listPlaceholders(key, englishMessages.get(key) ?? message),
    );

    expect(mismatches).toEqual([]);
  });
});

it('defines every key that the source code uses', () => {
  const definedKeys = new Set(
    [...englishMessages.keys()].flatMap((key) => [key, key.replace(PLURAL_SUFFIX_PATTERN, '')]),
  );

  const usedKeys = ['components', 'tools'].flatMap(listUsedKeys);

  expect(usedKeys).toContain('common.retry');
  expect(usedKeys.filter((key) => !definedKeys.has(key))).toEqual([]);
});
