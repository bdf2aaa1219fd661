/** Helpers for react-hook-form. A field's error message is a key of `fieldErrors`. */

export const REQUIRED_TEXT = { validate: (text) => text.trim() !== '' || 'required' };
export const REQUIRED_VALUE = { required: 'required' };

/** Returns the rules of a field that `parseText`, such as `parseCents`, must accept. */
export function buildParserRules(parseText) {
  return { validate: (text) => parseText(text).error ?? true };
}

/** Marks the fields that the server rejected. */
export function applyFieldErrors(form, error) {
  for (const [name, code] of Object.entries(error.fields ?? {})) {
    if (name in form.getValues()) form.setError(name, { message: code }, { shouldFocus: true });
  }
}
