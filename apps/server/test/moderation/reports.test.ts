import { randomUUID } from 'node:crypto';

import { MAX_REPORT_DETAILS_LENGTH } from '@capsule/contract';

import { listReports } from '../../src/moderation/reportRepository.ts';
import { REPORT_RATE_LIMIT } from '../../src/moderation/reportService.ts';
import { createSharedCapsule } from '../support/createSharedCapsule.ts';
import { createUser, deleteAccount, type TestUser } from '../support/factories.ts';

function buildReport(reportedUser: TestUser, fields = {}) {
  return { id: randomUUID(), userId: reportedUser.id, reason: 'spam', ...fields };
}

describe('POST /reports', () => {
  it('stores the report for the operator', async () => {
    const { server, mia, leo, capsule } = await createSharedCapsule('sealed');
    const report = buildReport(mia, { capsuleId: capsule.id, details: 'Every day' });

    await leo.requestOrThrow('POST', '/reports', report);

    expect(await listReports(server.database)).toEqual([
      {
        id: report.id,
        createdAt: server.clock.getTimeMs(),
        reason: 'spam',
        details: 'Every day',
        capsuleId: capsule.id,
        reporterHandle: 'leo',
        reportedHandle: 'mia',
        reportedSuspendedAt: null,
      },
    ]);
  });

  it('stores a repeated request once', async () => {
    const { server, mia, leo } = await createSharedCapsule('sealed');
    const report = buildReport(mia);

    await leo.requestOrThrow('POST', '/reports', report);
    await leo.requestOrThrow('POST', '/reports', report);

    expect(await listReports(server.database)).toHaveLength(1);
  });

  it('keeps the report after the reporter leaves the capsule', async () => {
    const { server, mia, leo, capsule, capsulePath } = await createSharedCapsule('sealed');
    await leo.post('/reports', buildReport(mia, { capsuleId: capsule.id }));

    await leo.requestOrThrow('POST', `${capsulePath}/leave`);

    expect(await listReports(server.database)).toMatchObject([{ capsuleId: capsule.id }]);
  });

  it('keeps the report, without its reporter, after their account is deleted', async () => {
    const { server, mia, leo } = await createSharedCapsule('sealed');
    await leo.post('/reports', buildReport(mia));

    await deleteAccount(server, leo, 'keep');

    expect(await listReports(server.database)).toMatchObject([{ reporterHandle: null }]);
  });

  it('accepts the capsule of a blocked creator', async () => {
    const { mia, leo, capsule } = await createSharedCapsule('sealed');
    await leo.put(`/blocks/${mia.id}`);

    const response = await leo.post('/reports', buildReport(mia, { capsuleId: capsule.id }));

    expect(response.status).toBe(204);
  });

  it('returns 404 to a user who is not a member of the capsule', async () => {
    const { server, mia, capsule } = await createSharedCapsule('sealed');
    const nonMember = await createUser(server, 'sam');

    const response = await nonMember.post('/reports', buildReport(mia, { capsuleId: capsule.id }));

    expect(response.status).toBe(404);
  });

  it('returns 404 to the recipient of a draft', async () => {
    const { mia, leo, capsule } = await createSharedCapsule('draft');

    const response = await leo.post('/reports', buildReport(mia, { capsuleId: capsule.id }));

    expect(response.status).toBe(404);
  });

  it.each([
    ['an unknown reason', { reason: 'unknown' }],
    ['details over the limit', { details: 'x'.repeat(MAX_REPORT_DETAILS_LENGTH + 1) }],
  ])('rejects %s', async (_description, fields) => {
    const { mia, leo } = await createSharedCapsule('sealed');

    expect((await leo.post('/reports', buildReport(mia, fields))).errorCode).toBe('invalid_input');
  });

  it('limits the reports of one reporter in a day', async () => {
    const { mia, leo } = await createSharedCapsule('sealed');
    for (let index = 0; index < REPORT_RATE_LIMIT.maxEventCount; index += 1) {
      await leo.requestOrThrow('POST', '/reports', buildReport(mia));
    }

    expect((await leo.post('/reports', buildReport(mia))).errorCode).toBe('rate_limited');
  });
});
