import { act, fireEvent, screen } from '@testing-library/react-native';
import { goTo } from '@/lib/navigation';
import { writeAccount } from '@/services/account/accountStorage';
import { createStoredValues } from '@/services/storedValues';
import { startRealServer } from '@/testing/realServer';
import { currentRoute, renderApp } from '@/testing/renderApp';
import { currentId, play, startSession, tap } from '@/testing/steps';
import linkedPaths from '../../core/src/linkedPaths.json';
import { STACK, TABS } from './routes';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo/dom/internal', () => ({ WebView: 'WebView' }));

/** Each route's address, and something that it shows only once its data has arrived. */
const VISITS = {
  score: () => ['/', 'new-match'],
  sessions: () => ['/sessions', 'session-card'],
  plans: () => ['/plans', 'plan-card'],
  map: ({ venueId }) => [`/map?venue=${venueId}`, 'request-venue-from-sheet'],
  me: () => ['/me', 'open-blocked'],
  history: () => ['/match', 'match-card'],
  newMatch: () => ['/match/new', 'start-match'],
  match: ({ matchId }) => [`/match/${matchId}`, 'match-summary'],
  matchReplay: ({ matchId }) => [`/match/${matchId}/replay`, 'scrubber'],
  publish: ({ matchId }) => [`/match/${matchId}/publish`, 'publish-title'],
  assist: () => ['/assist', 'assistant-join'],
  remote: () => ['/remote', 'assistant-join'],
  display: () => ['/display', 'assistant-join'],
  feed: () => ['/feed', 'feed-card'],
  replay: ({ slug }) => [`/replay/${slug}`, 'scrubber'],
  newSession: () => ['/session/new', 'start-session'],
  session: ({ sessionId }) => [`/session/${sessionId}`, 'current-round'],
  newPlan: ({ venueId }) => [`/plan/new?venueId=${venueId}`, 'plan-title'],
  plan: ({ planId }) => [`/plan/${planId}`, 'plan-details'],
  editPlan: ({ planId }) => [`/plan/${planId}/edit`, 'plan-title'],
  requestVenue: () => ['/venue/request', 'request-name'],
  reportVenue: ({ venueId }) => [`/venue/${venueId}/report`, 'report-note'],
  editVenue: ({ venueId }) => [`/venue/${venueId}/edit`, 'edit-name'],
  venueRequests: () => ['/venue/requests', 'no-requests'],
  review: ({ venueId }) => [`/venue/${venueId}/review`, 'review-text'],
  partners: () => ['/partners', 'partner'],
  partner: ({ partnerId }) => [`/partners/${partnerId}`, 'remove-partner'],
  invite: () => [`/invite/${'a'.repeat(22)}`, 'invite'],
  blocked: () => ['/blocked', 'no-blocked'],
  moderation: () => ['/moderation', 'moderation'],
  notFound: () => ['/no/such/page', 'not-found'],
};

let server;
beforeAll(async () => {
  server = await startRealServer({ samples: true });
  global.fetch = server.fetch;
});
afterAll(() => server.stop());

test('a guest opens sign-in over a screen and returns to it, as often as they like', async () => {
  await renderApp('/plans');
  for (let time = 0; time < 2; time++) {
    fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
    await screen.findByTestId('sign-in-google');
    await tap('back');
    expect(currentRoute()).toBe('plans');
  }
});

describe('a member', () => {
  const made = {};

  beforeAll(async () => {
    await writeAccount(createStoredValues(), server.account.user, server.account.token);
    await renderApp('/match/new');
    await tap('start-match');
    await play('A'.repeat(11));
    await screen.findByTestId('match-summary');
    made.matchId = currentId();
    act(() => goTo('/sessions'));
    await startSession();
    made.sessionId = currentId();
    screen.unmount();
  });

  test.each(Object.keys({ ...TABS, ...STACK }).filter((name) => name !== 'signIn'))(
    'opens %s',
    async (name) => {
      const [address, shown] = VISITS[name]({ ...server.ids, ...made });
      await renderApp(address);
      await screen.findAllByTestId(shown);
      expect(currentRoute()).toBe(name);
    },
  );
});

test.each(linkedPaths)('%s, which a phone hands to the app, has a screen', (prefix) => {
  expect(Object.values(STACK).filter(({ path }) => path.startsWith(prefix))).toHaveLength(1);
});

test('an address with a broken escape opens the not-found page', async () => {
  await renderApp('/match/%E0%A4%A');
  await screen.findByTestId('not-found');
  expect(currentRoute()).toBe('notFound');
});
