import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PublicReplayScreen } from '@/screens/replays/PublicReplayScreen';

export default function PublicReplayRoute(): ReactElement {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return <PublicReplayScreen key={slug} slug={slug} />;
}
