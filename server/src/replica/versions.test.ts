import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { gatherArchive } from '@pickleball/core/replica/archive';
import { matchKind } from '@pickleball/core/replica/matchKind';
import { useTestServer } from '../../testing/useTestServer';
import { syncedRecords } from './tables';
import { newMatch, syncRequest, uploadOf } from './testing/records';
import { simulateDevice, syncAll } from './testing/simulatedDevice';

const server = useTestServer();
const { content } = uploadOf(newMatch());

const FROM_A_LATER_RELEASE = {
  field: { content: { ...content, setup: { ...content.setup, winBy: 1 } } },
  event: { content: { ...content, log: [{ kind: 'technicalFoul', team: 0 }] } },
  'field of an event': { content: { ...content, log: [{ kind: 'timeout', team: 0, medical: true }] } },
  format: { content: { ...content, format: 3 } },
  'set of rules': { content: { ...content, rules: 3 } },
  kind: { kind: 'league' },
};

test.each(Object.entries(FROM_A_LATER_RELEASE))(
  'an unknown %s is never stripped, names the side to update, and blocks nothing',
  async (_name, fields) => {
    const member = await server.signIn();
    const [later, usual] = [uploadOf(newMatch()), uploadOf(newMatch())];
    const { body } = await member.post('/api/sync', syncRequest([{ ...later, ...fields }, usual]));
    expect(body.receipts.map(({ refusal }) => refusal)).toEqual(['serverOutdated', undefined]);

    await member.post('/api/sync', syncRequest([later]));
    await server.db
      .update(syncedRecords)
      .set({ kind: fields.kind ?? 'match', content: JSON.stringify(fields.content ?? content) })
      .where(and(eq(syncedRecords.ownerId, member.id), eq(syncedRecords.id, later.id)));
    const phone = simulateDevice(member);
    await phone.sync();
    expect([phone.ids(), phone.status.obstacle]).toEqual([[usual.id], 'appOutdated']);
    expect(await gatherArchive(phone.records)).toMatchObject({ leftOut: 1, lacksHistory: false });
  },
);

test('a record that waited on a device opens once the app knows its format, without being fetched again', async () => {
  const member = await server.signIn();
  const upload = uploadOf(newMatch());
  await member.post('/api/sync', syncRequest([upload]));
  const phone = simulateDevice(member);
  const earlierRelease = vi.spyOn(matchKind, 'versions', 'get').mockReturnValue({ format: 1 });
  await phone.sync().finally(() => earlierRelease.mockRestore());
  expect([phone.ids(), phone.status.obstacle]).toEqual([[], 'appOutdated']);

  phone.restart();
  phone.network = async (send) => ({ ...(await send()), changes: [] });
  await phone.sync();
  expect([phone.ids(), phone.status.obstacle]).toEqual([[upload.id], null]);
});

test('a server of format 1 is named as the side to update', async () => {
  const phone = simulateDevice(await server.signIn());
  const id = await phone.startMatch();
  phone.network = async (_send, { uploads }) => ({
    ...{ serverTime: Date.now(), format: 1, identity: randomUUID(), isRewound: false, cursor: 0, latest: 0 },
    receipts: uploads.map((upload) => ({ ...upload, refusal: 'invalid' })),
    changes: [],
  });
  await phone.sync();
  expect(await phone.stateOf(id)).toBe('serverOutdated');
  phone.restart();
  await syncAll(phone);
  expect(await phone.stateOf(id)).toBe('synced');
});

test('a damaged record is left as it is', async () => {
  const member = await server.signIn();
  const [phone, laptop] = [simulateDevice(member), simulateDevice(member)];
  const id = await phone.startMatch();
  await syncAll(phone, laptop);
  laptop.storage.items.set(`${member.id}/match/${id}`, '{"cut');
  await phone.play(id, 'A');
  await syncAll(phone, laptop);
  expect(laptop.storage.items.get(`${member.id}/match/${id}`)).toBe('{"cut');
});
