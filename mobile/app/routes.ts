import { Platform } from 'react-native';
import { route, type AddressOf } from './route';

/** The tabs, in the bar's order. */
export const TABS = {
  score: route('/', async () => (await import('@/screens/scoring/ScoreTab')).ScoreTab),
  sessions: route('/sessions', async () => (await import('@/screens/sessions/SessionsTab')).SessionsTab),
  plans: route('/plans', async () => (await import('@/screens/plans/PlansTab')).PlansTab),
  map: route('/map?venue', async () => (await import('@/screens/venues/MapTab')).MapTab),
  me: route('/me', async () => (await import('@/screens/account/MeTab')).MeTab),
};

/** The screens that open over the tabs. */
export const STACK = {
  history: route('/match', async () => (await import('@/screens/scoring/HistoryScreen')).HistoryScreen),
  newMatch: route(
    '/match/new',
    async () => (await import('@/screens/scoring/setup/NewMatchScreen')).NewMatchScreen,
  ),
  match: route('/match/:id', async () => (await import('@/screens/scoring/MatchScreen')).MatchScreen),
  matchReplay: route(
    '/match/:id/replay',
    async () => (await import('@/screens/replays/MatchReplayScreen')).MatchReplayScreen,
  ),
  publish: route(
    '/match/:id/publish',
    async () => (await import('@/screens/replays/PublishScreen')).PublishScreen,
  ),
  assist: route('/assist?code', async () => (await import('@/screens/assistant/AssistScreen')).AssistScreen),
  remote: route('/remote?code', async () => (await import('@/screens/relay/RemoteScreen')).RemoteScreen),
  display: route(
    '/display?code&mirror',
    async () => (await import('@/screens/relay/DisplayScreen')).DisplayScreen,
  ),
  feed: route('/feed', async () => (await import('@/screens/replays/FeedScreen')).FeedScreen),
  replay: route(
    '/replay/:slug',
    async () => (await import('@/screens/replays/PublicReplayScreen')).PublicReplayScreen,
  ),
  newSession: route(
    '/session/new?planId',
    async () => (await import('@/screens/sessions/SessionSetupScreen')).SessionSetupScreen,
  ),
  session: route(
    '/session/:id',
    async () => (await import('@/screens/sessions/SessionBoardScreen')).SessionBoardScreen,
  ),
  newPlan: route(
    '/plan/new?venueId&invite&again',
    async () => (await import('@/screens/plans/NewPlanScreen')).NewPlanScreen,
  ),
  plan: route('/plan/:id', async () => (await import('@/screens/plans/PlanScreen')).PlanScreen),
  editPlan: route(
    '/plan/:id/edit',
    async () => (await import('@/screens/plans/EditPlanScreen')).EditPlanScreen,
  ),
  requestVenue: route(
    '/venue/request?lat&lng&zoom',
    async () => (await import('@/screens/venues/RequestVenueScreen')).RequestVenueScreen,
  ),
  venueRequests: route(
    '/venue/requests',
    async () => (await import('@/screens/venues/OwnRequestsScreen')).OwnRequestsScreen,
  ),
  review: route(
    '/venue/:venueId/review',
    async () => (await import('@/screens/venues/ReviewScreen')).ReviewScreen,
  ),
  reportVenue: route(
    '/venue/:venueId/report',
    async () => (await import('@/screens/venues/ReportVenueScreen')).ReportVenueScreen,
  ),
  editVenue: route(
    '/venue/:venueId/edit',
    async () => (await import('@/screens/moderation/EditVenueScreen')).EditVenueScreen,
  ),
  signIn: route(
    '/sign-in',
    async () => (await import('@/screens/account/SignInScreen')).SignInScreen,
    Platform.OS === 'ios' ? { presentation: 'fullScreenModal' } : { animation: 'none' },
  ),
  partners: route(
    '/partners',
    async () => (await import('@/screens/partners/PartnersScreen')).PartnersScreen,
  ),
  partner: route(
    '/partners/:id',
    async () => (await import('@/screens/partners/PartnerScreen')).PartnerScreen,
  ),
  invite: route('/invite/:token', async () => (await import('@/screens/partners/InviteScreen')).InviteScreen),
  blocked: route('/blocked', async () => (await import('@/screens/moderation/BlockedScreen')).BlockedScreen),
  moderation: route(
    '/moderation',
    async () => (await import('@/screens/moderation/ModerationScreen')).ModerationScreen,
  ),
  notFound: route('*', async () => (await import('@/screens/shell/NotFoundScreen')).NotFoundScreen),
};

type Routes = typeof TABS & typeof STACK;

/** Any address in the app, such as `/match/${id}` or `/map?venue=${id}`. */
export type Address = AddressOf<Exclude<Routes[keyof Routes]['pattern'], '*'>>;
