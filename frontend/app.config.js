/** Adds the operator's settings, which come from environment variables, to the base configuration. */
const baseConfig = require('./base.config');

module.exports = function buildAppConfig(_context, environment = process.env) {
  const apiUrl = environment.EXPO_PUBLIC_API_URL;
  const isHttps = Boolean(apiUrl?.startsWith('https://'));
  if (!isHttps && environment.NODE_ENV === 'production') {
    throw new Error(
      `EXPO_PUBLIC_API_URL=${apiUrl}, expected an https:// address in a release build`,
    );
  }
  const linkHosts = isHttps ? [new URL(apiUrl).hostname] : [];

  return {
    ...baseConfig,
    ios: { ...baseConfig.ios, associatedDomains: linkHosts.map((host) => `applinks:${host}`) },
    android: {
      ...baseConfig.android,
      googleServicesFile: environment.GOOGLE_SERVICES_FILE,
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: ['/workshop/', '/sign-in'].map((pathPrefix) => ({
          scheme: 'https',
          host,
          pathPrefix,
        })),
      })),
    },
    plugins: [
      ...baseConfig.plugins,
      ['react-native-maps', { androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY }],
    ],
  };
};
