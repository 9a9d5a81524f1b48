import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import { generateOpenApiDocument, OPENAPI_FILE_URL } from '../../dev/openApiDocument.js';
import { createId } from '../../src/herd/ids.js';
import { createEmail, PASSWORD, startTestServer } from '../support/testServer.js';

// These tests take their routes from the API's description, so a new route is covered at once.

const backend = await startTestServer();
const { sendRequest } = backend;
after(backend.stop);

const document = await generateOpenApiDocument();
const routes = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    name: `${method.toUpperCase()} ${path}`,
    parameters: operation.parameters ?? [],
    bodyFieldNames: Object.keys(
      operation.requestBody?.content['application/json'].schema.properties ?? {},
    ),
  })),
);

function listInputNames(route) {
  return [...route.parameters.map(({ name }) => name), ...route.bodyFieldNames];
}

function buildValidInputs({ owner, herd }) {
  return {
    herdId: herd.id,
    userId: owner.id,
    id: createId(),
    recordId: createId(),
    invitationId: createId(),
    email: createEmail(),
    name: 'Name',
    password: 'a wrong password',
    newPassword: PASSWORD,
    code: '123456',
    receipt: 'local:plus:1',
    changes: [],
    cursors: {},
  };
}

function callRoute({ name, parameters, bodyFieldNames }, inputs, user, accessToken) {
  const query = new URLSearchParams();
  let route = name;
  for (const parameter of parameters) {
    const value = inputs[parameter.name] ?? parameter.schema.enum?.[0];
    if (value === undefined) continue;
    if (parameter.in === 'query') query.set(parameter.name, value);
    else route = route.replace(`{${parameter.name}}`, encodeURIComponent(value.toWellFormed()));
  }
  const body = bodyFieldNames.length > 0 ? inputs : undefined;
  return sendRequest(`${route}?${query}`, { user, accessToken, body });
}

test('docs/openapi.json is current (run "npm run openapi")', async () => {
  const committedDocument = JSON.parse(await readFile(OPENAPI_FILE_URL, 'utf8'));
  assert.deepEqual(committedDocument, JSON.parse(JSON.stringify(document)));
});

test('every route has a summary and a response schema', () => {
  const undescribedRoutes = routes.filter(
    ({ summary, responses }) => !summary || !responses[200]?.content,
  );
  assert.deepEqual(
    undescribedRoutes.map(({ name }) => name),
    [],
  );
});

for (const route of routes.filter(({ name }) => !/ \/(auth\/|health$)/.test(name))) {
  test(`${route.name} requires a sign-in`, async () => {
    const reply = await callRoute(route, buildValidInputs(await backend.addHerd()));
    assert.equal(reply.status, 401);
  });

  test(`${route.name} refuses the token of a session that has ended`, async () => {
    const { owner, herd } = await backend.addHerd();
    const { accessToken, refreshToken } = await backend.signIn(owner);
    await sendRequest('POST /auth/logout', { body: { refreshToken } });
    const reply = await callRoute(route, buildValidInputs({ owner, herd }), undefined, accessToken);
    assert.equal(reply.status, 401);
  });
}

for (const route of routes.filter((candidate) => listInputNames(candidate).includes('herdId'))) {
  test(`${route.name} refuses the owner of another herd`, async () => {
    const { owner: outsider } = await backend.addHerd();
    const reply = await callRoute(route, buildValidInputs(await backend.addHerd()), outsider);
    assert.deepEqual([reply.status, reply.body.code], [403, 'not_member']);
  });
}

for (const route of routes.filter(({ summary }) => summary?.includes('owner only'))) {
  test(`${route.name} refuses a helper`, async () => {
    const { owner, herd } = await backend.addHerd();
    const reply = await callRoute(
      route,
      buildValidInputs({ owner, herd }),
      await backend.addHelper(herd),
    );
    assert.deepEqual([reply.status, reply.body.code], [403, 'owner_only']);
  });
}

const UNUSUAL_TEXTS = ['', 'a\0b', 'a\ud800', '\udfff@calfside.test', "'; --", 'x'.repeat(5000)];

test('no text in any input causes a server error', async () => {
  const { owner, herd } = await backend.addHerd();
  const property = fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
    await backend.pool.query('DELETE FROM rate_limits');
    for (const route of routes) {
      for (const inputName of listInputNames(route)) {
        const inputs = { ...buildValidInputs({ owner, herd }), [inputName]: text };
        const { status } = await callRoute(route, inputs, owner);
        assert.ok(status < 500, `${route.name} answered ${status} for ${inputName}`);
      }
    }
    assert.equal((await sendRequest('GET /herds', { user: owner })).status, 200);
  });
  await fc.assert(property, {
    seed: 1,
    numRuns: 12,
    examples: UNUSUAL_TEXTS.map((text) => [text]),
  });
});
