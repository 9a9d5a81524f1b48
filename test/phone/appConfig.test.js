import assert from 'node:assert/strict';
import { test } from 'node:test';
import buildAppConfig from '../../app.config.js';

function buildConfig(apiUrl, variant = '') {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: apiUrl, APP_VARIANT: variant });
  return buildAppConfig();
}

test('a release build accepts an HTTPS address', () => {
  assert.equal(buildConfig('https://api.calfside.test').name, 'Calfside');
});

for (const apiUrl of ['http://api.calfside.test', 'api.calfside.test', '']) {
  test(`a release build refuses the address "${apiUrl}"`, () => {
    assert.throws(() => buildConfig(apiUrl), /EXPO_PUBLIC_API_URL must be an https/);
  });
}

test('a development build accepts an HTTP address', () => {
  assert.equal(buildConfig('http://127.0.0.1:3000', 'development').name, 'Calfside');
});
