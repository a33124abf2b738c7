import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MatchReplayScreen } from '@/screens/replays/MatchReplayScreen';

export default function MatchReplayRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchReplayScreen key={id} id={id} />;
}
