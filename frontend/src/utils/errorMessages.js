import { translateKey } from '../i18n';

export function getErrorMessage(error) {
  return translateKey(`errors.${error.code}`, { defaults: [{ scope: 'errors.internal_error' }] });
}

export function getFieldErrorMessage(code) {
  return translateKey(`fieldErrors.${code}`, { defaults: [{ scope: 'fieldErrors.invalid' }] });
}
