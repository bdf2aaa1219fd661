/** A failed request. `code` and the values of `fields` are keys of translations. */
export class ApiError extends Error {
  constructor({ code, message = code, fields = {}, status = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
    this.status = status;
  }
}

export const NO_CONNECTION = 'no_connection';

/** Returns whether the same request can succeed later. */
export function isTransientError(error) {
  return error.code === NO_CONNECTION || error.status >= 500;
}
