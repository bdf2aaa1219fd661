import { translateKey } from '../i18n';

/** The server sends an empty name for a person or workshop whose account was deleted. */
export function getDisplayName(name) {
  return name === '' ? translateKey('privacy.deletedAccount') : name;
}
