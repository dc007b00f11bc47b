import { randomUUID } from 'node:crypto';

import { createTestServer } from '../support/createTestServer.ts';
import { buildCapsuleBody, CAPSULE_FACTORY_BY_STATUS, createUser } from '../support/factories.ts';

const SECRET_NOTE = 'The key is under the flowerpot';
const STATUSES = ['draft', 'sealed', 'unlocked', 'cancelled'];
const MUSIC = { kind: 'music', meta: { title: 'Harbour Lights', artist: '', link: null } };

/** The HTTP status for the creator and for a recipient, in the order of STATUSES. */
// prettier-ignore
const ACCESS_TABLE = [
  ['GET /capsules/:id',                       [200, 200, 200, 200], [404, 200, 200, 200]],
  ['GET /capsules/:id/content',               [200, 403, 200, 403], [404, 403, 200, 403]],
  ['POST /capsules',                          [200, 409, 409, 409], [404, 403, 403, 403]],
  ['DELETE /capsules/:id',                    [204, 409, 409, 409], [404, 403, 403, 403]],
  ['PUT /capsules/:id/attachments/:newId',    [200, 409, 409, 409], [404, 403, 403, 403]],
  ['DELETE /capsules/:id/attachments/:newId', [204, 409, 409, 409], [404, 403, 403, 403]],
  ['POST /capsules/:id/seal',                 [200, 409, 409, 409], [404, 403, 403, 403]],
  ['POST /capsules/:id/cancel',               [409, 200, 409, 200], [404, 403, 403, 403]],
  ['POST /capsules/:id/open',                 [409, 409, 200, 409], [404, 409, 200, 409]],
  ['POST /capsules/:id/open-together',        [409, 409, 200, 409], [404, 409, 200, 409]],
  ['POST /capsules/:id/leave',                [403, 403, 403, 403], [404, 204, 204, 204]],
  ['PUT /members/:id/saved',                  [409, 409, 204, 409], [404, 409, 204, 409]],
  ['GET /capsules/:id/replies',               [403, 403, 200, 403], [404, 403, 200, 403]],
  ['PUT /capsules/:id/replies/:newId',        [403, 403, 200, 403], [404, 403, 200, 403]],
  ['GET /capsules/:id/events',                [409, 200, 200, 409], [404, 200, 200, 409]],
  ['POST /me/export',                         [403, 403, 200, 403], [404, 403, 200, 403]],
];

let server, clientByRole;

beforeEach(async () => {
  server = await createTestServer();
  const creator = await createUser(server, 'mia');
  const blocker = await createUser(server, 'ren');
  await blocker.requestOrThrow('PUT', `/blocks/${creator.id}`);
  clientByRole = {
    creator,
    recipient: await createUser(server, 'sam'),
    blocker,
    stranger: await createUser(server, 'noor'),
    anonymous: server.createClient(),
  };
});

function createCapsule(status) {
  const { creator, recipient, blocker } = clientByRole;
  const options = { note: SECRET_NOTE, recipients: [recipient, blocker] };
  return CAPSULE_FACTORY_BY_STATUS[status](server, creator, options);
}

/** Sends one body that is valid for every route, since each ignores the fields of the others. */
function sendRequest(client, route, id) {
  const [method, pattern] = route.split(' ');
  const body = {
    ...buildCapsuleBody(server, { id }),
    ...MUSIC,
    capsuleId: id,
    saved: true,
    text: 'Hi',
  };
  return client.fetch(pattern.replace(':id', id).replace(':newId', randomUUID()), {
    method,
    body: method === 'GET' ? undefined : JSON.stringify(body),
  });
}

describe.each(ACCESS_TABLE)('%s', (route, creatorStatuses, recipientStatuses) => {
  it.each([
    ['creator', creatorStatuses],
    ['recipient', recipientStatuses],
    ['blocker', [404, 404, 404, 404]],
    ['stranger', [404, 404, 404, 404]],
    ['anonymous', [401, 401, 401, 401]],
  ])('answers the %s with %j', async (role, expectedStatuses) => {
    const statuses = [];
    for (const status of STATUSES) {
      const response = await sendRequest(
        clientByRole[role],
        route,
        (await createCapsule(status)).id,
      );
      await response.body?.cancel();
      statuses.push(response.status);
    }
    expect(statuses).toEqual(expectedStatuses);
  });
});

it.each(['creator', 'recipient'])('sends the %s no part of a sealed note', async (role) => {
  const { id } = await createCapsule('sealed');
  const paths = ['/capsules', `/capsules/${id}`, `/capsules/${id}/content`];
  const responses = await Promise.all(paths.map((path) => clientByRole[role].get(path)));
  expect(responses.map(({ text }) => text).join()).not.toContain('flowerpot');
});
