import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MatchScreen } from '@/screens/scoring/MatchScreen';

export default function MatchRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchScreen id={id} />;
}
