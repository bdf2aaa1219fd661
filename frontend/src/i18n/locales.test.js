import fs from 'node:fs';
import path from 'node:path';
import openApiDocument from '../../../server/openapi.json';
import de from './locales/de';
import en from './locales/en';
import pl from './locales/pl';
import tr from './locales/tr';

const PLURAL_SUFFIX = /\.(zero|one|few|many|other)$/;
const PLURAL_FORMS = {
  de: ['one', 'other'],
  en: ['one', 'other'],
  pl: ['one', 'few', 'many'],
  tr: ['one', 'other'],
};

function flattenTree(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTree(value, `${prefix}${name}.`),
  );
}

const ENTRIES = Object.fromEntries(
  Object.entries({ de, en, pl, tr }).map(([language, catalogues]) => [
    language,
    catalogues.flatMap((catalogue) => flattenTree(catalogue)),
  ]),
);
const PLURAL_KEYS = ENTRIES.en
  .filter(([key]) => key.endsWith('.one'))
  .map(([key]) => key.replace(PLURAL_SUFFIX, ''));

function getBaseKey(key) {
  const parentKey = key.replace(PLURAL_SUFFIX, '');
  return PLURAL_KEYS.includes(parentKey) ? parentKey : key;
}

function listKeys(language) {
  return [...new Set(ENTRIES[language].map(([key]) => getBaseKey(key)))].sort();
}

/** Returns "key: placeholder" pairs. A plural form may spell out its `count`. */
function listPlaceholders(language) {
  const pairs = ENTRIES[language].map(([key, text]) => {
    const names = (text.match(/%\{\w+\}/g) ?? []).filter(
      (name) => name !== '%{count}' || getBaseKey(key) === key,
    );
    return `${getBaseKey(key)}: ${[...new Set(names)].sort()}`;
  });
  return [...new Set(pairs)].sort();
}

function readAppSource() {
  const directory = path.join(__dirname, '..');
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.endsWith('.test.js'))
    .map((name) => fs.readFileSync(path.join(directory, name), 'utf8'))
    .join('\n');
}

function listMatches(pattern) {
  return [...readAppSource().matchAll(pattern)].map((match) => match[1]);
}

describe.each(['de', 'pl', 'tr'])('%s', (language) => {
  test('has the same keys as English', () => {
    expect(listKeys(language)).toEqual(listKeys('en'));
  });

  test('has the same placeholders as English', () => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
  });
});

describe.each(Object.keys(ENTRIES))('%s', (language) => {
  const keys = ENTRIES[language].map(([key]) => key);

  test('has every plural form', () => {
    const expectedKeys = PLURAL_KEYS.flatMap((key) =>
      PLURAL_FORMS[language].map((form) => `${key}.${form}`),
    );

    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  test('defines each key in one file only', () => {
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });
});

test('every key that the app names exists', () => {
  const keys = listKeys('en');
  const namespaces = [...new Set(keys.map((key) => key.split('.')[0]))].join('|');

  const namedKeys = listMatches(new RegExp(`['"]((?:${namespaces})(?:\\.\\w+)+)['"]`, 'g'));

  expect(namedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('every key is used', () => {
  const literals = new Set(listMatches(/['"](\w+(?:\.\w+)+)['"]/g));
  const templatePrefixes = listMatches(/`((?:\w+\.)+)\$\{/g);

  const unusedKeys = listKeys('en').filter(
    (key) => !literals.has(key) && !templatePrefixes.some((prefix) => key.startsWith(prefix)),
  );

  expect(unusedKeys).toEqual([]);
});

test('every error code of the server has a translation', () => {
  const keys = listKeys('en');

  const codes = openApiDocument.components.schemas.ErrorResponse.properties.code.enum;

  expect(codes.filter((code) => !keys.includes(`errors.${code}`))).toEqual([]);
});
