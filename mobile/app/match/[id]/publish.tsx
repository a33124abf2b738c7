import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PublishScreen } from '@/screens/replays/PublishScreen';

export default function PublishRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PublishScreen key={id} id={id} />;
}
