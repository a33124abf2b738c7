import { expect, test } from 'vitest';
import { addSamples } from '../testing/demo/samples';
import { useTestServer } from '../testing/useTestServer';

const server = useTestServer();

test("the demo's samples reach every signed-in feature, labelled as samples", async () => {
  const { organizer, moderator } = await addSamples(server);
  const shown = [
    [organizer, '/api/partners', 'Sample Kenji'],
    [organizer, '/api/plans', 'Sample practice'],
    [organizer, '/api/favorites', 'Sample Riverside Courts'],
    [server.guest, '/api/feed', 'Sample replay'],
    [moderator, '/api/moderation/venue-requests', 'Sample School Gym'],
    [moderator, '/api/moderation/reports', 'Sample replay'],
  ] as const;
  expect((await server.guest.get('/api/config')).body.tileUrl, 'no tile host is ever named').toBeNull();
  for (const [client, path, label] of shown) expect((await client.get(path)).text, path).toContain(label);
});
