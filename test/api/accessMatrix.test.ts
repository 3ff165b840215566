import { randomUUID } from 'node:crypto';
import { endpoints, roles, type Endpoint, type Role } from '@cake-market/contract';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { httpClient } from '../../dev/httpClient';
import { expectRefusal, marketForFile } from '../support/api';
import { caseMarketOptions, endpointCases } from '../support/endpointCases';
import { createFixture, PRIVATE_PHONE, PRIVATE_TEXT } from '../support/endpointCases/fixture';
import { getField, listIdPaths, replaceField } from '../support/endpointCases/schemaFields';
import { sampleAddress } from '../support/journey';
import { runOperator } from '../support/operator';
import { newBaker, newCustomer, newPerson, PASSWORD, type Person } from '../support/people';
import { uploadSmallPhoto } from '../support/pictures';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const market = await marketForFile(caseMarketOptions);
const owners = await createFixture(market);
const otherOwners = await createFixture(market);
/** They have no data except their profiles. */
const strangers: Record<Role, Person> = {
  customer: await newCustomer(market),
  baker: await newBaker(market),
  delivery: await newPerson(market, 'delivery'),
};
const participants = [owners.customer, owners.baker, owners.rider];
const revokedSessions = await Promise.all(participants.map(createRevokedSession));
const suspendedAccounts = await Promise.all(roles.map(createSuspendedAccount));

const orderSecrets = [PRIVATE_TEXT, sampleAddress.building, sampleAddress.recipientPhone];
const allSecrets = [
  ...orderSecrets,
  ...participants.map((person) => person.email),
  PRIVATE_PHONE,
  owners.customer.id,
  owners.rider.id,
];

async function createRevokedSession({ email }: Person) {
  const { token } = await market.visitor.login({ email, password: PASSWORD });
  const client = httpClient(market.url, token);
  await client.logout({});
  return client;
}

async function createSuspendedAccount(role: Role) {
  const person = await newPerson(market, role);
  await runOperator(market, 'accounts', 'suspend', person.email);
  return person;
}

/** Reproduces an erasure that commits after the request's session lookup. */
async function markAsErased(id: string, email: string) {
  const update = market.services.db.updateTable('users').where('id', '=', id);
  await update.set({ email: null, erasedAt: market.clock.now() }).execute();
  onTestFinished(() => update.set({ email, erasedAt: null }).execute());
}

function findLeaks(response: unknown, secrets: string[]) {
  return secrets.filter((secret) => JSON.stringify(response).includes(secret));
}

test('every endpoint has a case', () => {
  expect(new Set(endpointCases.map(({ name }) => name))).toEqual(new Set(Object.keys(endpoints)));
});

describe.each(endpointCases)('$title', (endpointCase) => {
  const { name, endpoint, readOwnerState, isSharedRead, foreignIdErrors = {} } = endpointCase;
  const { access, method } = endpoint;
  let owner;
  let input;
  const sendAs = (client) => client[name](input);

  beforeAll(async () => {
    [owner, input] = await endpointCase.build(owners);
  });

  if (access !== 'public') {
    const wrongRoles = roles.filter((role) => !access.includes(role));
    const hasIds = listIdPaths(endpoint).length > 0;

    test('refuses a signed-out caller', () => expectRefusal(sendAs(market.visitor), 'signed_out'));

    test('refuses a revoked session', async () => {
      for (const client of revokedSessions) await expectRefusal(sendAs(client), 'signed_out');
    });

    test('refuses a suspended account', async () => {
      for (const client of suspendedAccounts) await expectRefusal(sendAs(client), 'signed_out');
    });

    test.each(wrongRoles)('refuses the %s role', (role) =>
      expectRefusal(sendAs(strangers[role]), 'wrong_role'),
    );

    // `checkPayment` stores only the provider's answer, and nothing from its caller.
    if (method !== 'GET' && name !== 'checkPayment') {
      test('refuses a caller who was erased after her session lookup', async () => {
        await markAsErased(owner.id, owner.email);
        const code = expect.toBeOneOf(['signed_out', 'not_found']);
        await expect(sendAs(owner)).rejects.toMatchObject({ code });
      });
    }

    if (hasIds && !readOwnerState) {
      test.each(access)('refuses a stranger in the %s role', async (role) => {
        const code = expect.toBeOneOf(['not_found', ...Object.values(foreignIdErrors)]);
        await expect(sendAs(strangers[role])).rejects.toMatchObject({ code });
      });

      test('refuses a former rider', async () => {
        const expectedCode = access.includes('delivery') ? 'not_found' : 'wrong_role';
        await expectRefusal(sendAs(owners.formerRider), expectedCode);
      });
    } else if (method === 'GET' && !isSharedRead) {
      test.each(access)(
        'gives a stranger in the %s role none of the owner’s data',
        async (role) => {
          const ownerResponse = await sendAs(owner);
          const ownerIds = JSON.stringify(ownerResponse).match(UUID_PATTERN) ?? [];
          const strangerResponse = await sendAs(strangers[role]);
          expect(strangerResponse).not.toEqual(ownerResponse);
          expect(findLeaks(strangerResponse, [...allSecrets, ...ownerIds])).toEqual([]);
        },
      );

      if (access.includes('delivery')) {
        test('gives a former rider no order details', async () => {
          expect(findLeaks(await sendAs(owners.formerRider), orderSecrets)).toEqual([]);
        });
      }
    } else if (readOwnerState) {
      test.each(access)('changes nothing for a stranger in the %s role', async (role) => {
        const expectedState = await readOwnerState(owners, input);
        await sendAs(strangers[role]);
        expect(await readOwnerState(owners, input)).toEqual(expectedState);
      });
    }
  }

  if (method === 'GET' && (access === 'public' || isSharedRead)) {
    test('returns no private data', async () => {
      expect(findLeaks(await sendAs(strangers.customer), allSecrets)).toEqual([]);
    });
  }

  // Runs last, because it may consume the request. It proves that the refused request was valid.
  test('succeeds for its rightful caller', () =>
    expect(sendAs(owner)).resolves.toEqual(endpoint.output && expect.any(Object)));
});

// A stranger's request fails at its first id, so each id of a request is also replaced on its own.
const endpointsWithSeveralIds = Object.entries<Endpoint>(endpoints).filter(
  ([, endpoint]) => listIdPaths(endpoint).length > 1,
);

describe.each(endpointsWithSeveralIds)('%s with one id of another user', (name, endpoint) => {
  const requests = [];

  beforeAll(async () => {
    for (const endpointCase of endpointCases.filter((candidate) => candidate.name === name)) {
      const [owner, ownerInput] = await endpointCase.build(owners);
      // Stores the ids that the client generates.
      await owner[name](ownerInput);
      const [caller, input] = await endpointCase.build(otherOwners);
      requests.push({ caller, input, ownerInput });
    }
  });

  const { foreignIdErrors = {} } = endpointCases.find((candidate) => candidate.name === name) ?? {};
  const privateIdPaths = listIdPaths(endpoint).filter((path) => foreignIdErrors[path] !== null);

  test.each(privateIdPaths)('refuses it in %s', async (path) => {
    const matchingRequests = requests.filter(({ ownerInput }) => getField(ownerInput, path));
    expect(matchingRequests, `No case of ${name} sets ${path}`).not.toHaveLength(0);
    for (const { caller, input, ownerInput } of matchingRequests) {
      const mixedInput = replaceField(input, path, getField(ownerInput, path));
      await expectRefusal(caller[name](mixedInput), foreignIdErrors[path] ?? 'not_found');
    }
  });
});

test('another customer’s revision id does not return her design', async () => {
  const { revision } = await owners.customer.getDesign({ id: await owners.createDesign() });
  const id = await otherOwners.createDesign();
  expect(await otherOwners.customer.saveDesign({ id, revision })).toMatchObject({ id, notes: '' });
});

test('undeclared fields cannot attach another user’s data to a message', async () => {
  const { conversationId } = await otherOwners.createChat();
  const quote = await owners.createQuote();
  const undeclaredFields = {
    senderId: otherOwners.baker.id,
    imageId: await uploadSmallPhoto(owners.customer),
    designCopyId: quote.design.id,
    quoteId: quote.id,
  };
  const message = { conversationId, id: randomUUID(), type: 'text', body: 'Sample' } as const;
  await otherOwners.customer.sendMessage({ ...message, ...undeclaredFields });
  const { items } = await otherOwners.customer.listMessages({ conversationId });
  const senderId = otherOwners.customer.id;
  expect(items[0]).toMatchObject({ senderId, image: null, design: null, quoteId: null });
});

test('an undeclared field cannot change the caller’s role', async () => {
  const input = { name: 'Sample', role: 'baker' };
  expect(await strangers.customer.updateMe(input)).toMatchObject({ role: 'customer' });
});
