import { randomUUID } from 'node:crypto';
import { endpoints, problems, type Endpoint } from '@cake-market/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { marketForFile } from '../support/api';
import { caseMarketOptions, endpointCases } from '../support/endpointCases';
import { createFixture } from '../support/endpointCases/fixture';
import {
  listBoundaryValues,
  listWrongTypeValues,
  nestedArrays,
} from '../support/endpointCases/malformedValues';
import {
  replaceRawField,
  sendRawRequest,
  type RawRequest,
} from '../support/endpointCases/rawRequests';
import { listPathParameters, listSchemaFields } from '../support/endpointCases/schemaFields';
import { newBaker } from '../support/people';

const RANDOM_REQUESTS_PER_CASE = 10;

const market = await marketForFile(caseMarketOptions);
const fixture = await createFixture(market);

/** Accepts a success too, because a changed request can still be valid. */
function expectSuccessOrNamedError({ status, error }, description: string) {
  expect(status, description).toBeLessThan(500);
  if (!error) return;
  expect(problems[error.code]?.[0], description).toBe(status);
  if (error.code === 'invalid_input') expect(error.fields ?? {}, description).not.toEqual({});
}

const casesWithInput = endpointCases.filter(({ endpoint }) => endpoint.input);

describe.each(casesWithInput)('$title', (endpointCase) => {
  const { endpoint } = endpointCase;
  let validRequest: RawRequest | undefined;

  async function getValidRequest() {
    if (validRequest) return validRequest;
    const [{ token }, input = {}] = await endpointCase.build(fixture);
    validRequest = { serverUrl: market.url, endpoint, token, input };
    return validRequest;
  }

  const listFields = async () => listSchemaFields(endpoint, (await getValidRequest()).input);

  async function sendWithField(path: string, json: string) {
    const response = await sendRawRequest(replaceRawField(await getValidRequest(), path, json));
    // The server would treat the next write as a retry, and never store its value.
    if (!response.error && endpoint.method !== 'GET') validRequest = undefined;
    return response;
  }

  async function expectFieldHandled(path: string, json: string) {
    expectSuccessOrNamedError(await sendWithField(path, json), `${path} = ${json.slice(0, 80)}`);
  }

  test('handles boundary values in each field', async () => {
    for (const field of await listFields()) {
      for (const json of listBoundaryValues(field)) await expectFieldHandled(field.path, json);
    }
  });

  test('handles a random JSON value in any field', async () => {
    const paths = fc.constantFrom(...(await listFields()).map((field) => field.path));
    const property = fc.asyncProperty(paths, fc.json({ stringUnit: 'binary' }), expectFieldHandled);
    await fc.assert(property, { numRuns: RANDOM_REQUESTS_PER_CASE });
  });

  test('ignores undeclared keys that Object.prototype has', async () => {
    const request = await getValidRequest();
    validRequest = undefined;
    const input = { ...request.input, constructor: 'x', toString: 'x', hasOwnProperty: 'x' };
    expect((await sendRawRequest({ ...request, input })).error).toBeUndefined();
  });

  if (endpoint.method === 'GET') {
    test('ignores a __proto__ key', async () => {
      expect((await sendWithField('__proto__', '["x","y"]')).status).toBe(200);
    });

    test('names a scalar field whose key is repeated', async () => {
      const scalarFields = (await listFields()).filter(
        ({ path, types }) => !path.includes('.') && !types.includes('array'),
      );
      for (const { path } of scalarFields) {
        expect((await sendWithField(path, '["1","1"]')).error?.fields).toHaveProperty([path]);
      }
    });
    return;
  }

  test('names a field that has the wrong type or deep nesting', async () => {
    for (const field of await listFields()) {
      for (const json of listWrongTypeValues(field)) {
        const { error } = await sendWithField(field.path, json);
        const description = `${field.path} = ${json.slice(0, 20)}`;
        expect(Object.keys(error?.fields ?? {}).join(), description).toContain(field.path);
      }
    }
  });

  test.each([
    ['truncated JSON', '{"a":', 'unreadable_request'],
    ['null', 'null', 'unreadable_request'],
    ['nested arrays', nestedArrays, 'unreadable_request'],
    ['a __proto__ key', '{"__proto__":{"role":"baker"}}', 'unreadable_request'],
    ['129 kB', JSON.stringify({ a: 'x'.repeat(129 * 1024) }), 'request_too_large'],
  ])('refuses a body of %s', async (_description, body, expectedCode) => {
    const { error } = await sendRawRequest({ ...(await getValidRequest()), body });
    expect(error?.code).toBe(expectedCode);
  });
});

const callersByRole = { customer: fixture.customer, baker: fixture.baker, delivery: fixture.rider };
const endpointsWithPathIds = Object.entries<Endpoint>(endpoints).filter(
  ([, endpoint]) => listPathParameters(endpoint).length > 0,
);

test.each(endpointsWithPathIds)('%s refuses a malformed path id', async (_name, endpoint) => {
  const token = endpoint.access === 'public' ? undefined : callersByRole[endpoint.access[0]].token;
  const parameters = listPathParameters(endpoint);
  const validIds = Object.fromEntries(parameters.map((parameter) => [parameter, randomUUID()]));
  for (const parameter of parameters) {
    for (const value of ['1', '%00', '%ED%A0%80', 'f'.repeat(500)]) {
      const input = { ...validIds, [parameter]: value };
      const { error } = await sendRawRequest({ serverUrl: market.url, endpoint, token, input });
      expect(error?.code, `${parameter} = ${value}`).toBeOneOf(['not_found', 'unreadable_request']);
    }
  }
});

test('a coordinate near zero does not underflow the distance calculation', async () => {
  const baker = await newBaker(market, { locality: { name: 'Sample', lat: 1e-200, lon: 0 } });
  const { items } = await fixture.customer.searchBakers({ lat: 0, lon: 5e-324 });
  expect(items).toMatchObject([{ id: baker.id, distanceKm: 0 }]);
});
