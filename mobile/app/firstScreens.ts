// Imported here, these are part of the web entry: once the app is open, a match needs no connection.
import '@/screens/scoring/MatchScreen';
import '@/screens/scoring/ScoreTab';
import '@/screens/scoring/setup/NewMatchScreen';
import { STACK, TABS } from './routes';

export async function loadFirstScreens(): Promise<void> {
  await Promise.all([TABS.score, STACK.newMatch, STACK.match].map((route) => route.load()));
}
