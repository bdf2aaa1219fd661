/**
 * The app's access to the device. The entry point installs an implementation before anything
 * renders, because a background task uses it without any mounted component.
 *
 * @type {typeof import('./nativeAdapters').nativeAdapters}
 */
export const adapters = {};

export function installAdapters(implementation) {
  Object.assign(adapters, implementation);
}
