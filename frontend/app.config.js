module.exports = {
  name: 'Pannio',
  slug: 'pannio',
  scheme: 'pannio',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  ios: { bundleIdentifier: 'app.pannio' },
  android: { package: 'app.pannio' },
};
