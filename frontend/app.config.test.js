import buildAppConfig from './app.config';

function buildReleaseConfig(apiUrl) {
  return buildAppConfig({}, { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });
}

test.each([undefined, 'http://api.pannio.example'])(
  'refuses a release build for the API address %s',
  (apiUrl) => {
    expect(() => buildReleaseConfig(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test("associates the API's host with the app", () => {
  const config = buildReleaseConfig('https://api.pannio.example');

  expect(config.ios.associatedDomains).toEqual(['applinks:api.pannio.example']);
});
