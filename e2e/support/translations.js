import fs from 'node:fs';
import path from 'node:path';
import { I18n, useMakePlural } from 'i18n-js';
import { pl } from 'make-plural';

const LOCALES_DIRECTORY = path.join(__dirname, '../../frontend/src/i18n/locales');

/** Returns the app's `t` for `language`, so that one test can find controls in any language. */
export function createTranslator(language) {
  const i18n = new I18n({}, { locale: language, missingBehavior: 'error' });
  i18n.pluralization.register('pl', useMakePlural({ pluralizer: pl }));
  const directory = path.join(LOCALES_DIRECTORY, language);
  for (const fileName of fs.readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    i18n.store({ [language]: JSON.parse(fs.readFileSync(path.join(directory, fileName))) });
  }
  return (key, options) => i18n.t(key, options);
}
