function loadConfig(environment) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', environment);
  return require('../app.config');
}

afterEach(() => jest.restoreAllMocks());

test('takes the API address of a release from API_URL', () => {
  const config = loadConfig({ API_URL: 'https://api.example.com/' });
  expect(config.extra.apiUrl).toBe('https://api.example.com');
});

test.each([undefined, 'http://api.example.com'])('refuses a release with API_URL %s', (apiUrl) => {
  expect(() => loadConfig({ API_URL: apiUrl })).toThrow('API_URL to start with https://');
});

test('allows plain HTTP in a development build', () => {
  const config = loadConfig({ APP_VARIANT: 'development', API_URL: 'http://localhost:8080' });
  expect(config.extra.apiUrl).toBe('http://localhost:8080');
});
