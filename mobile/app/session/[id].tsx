import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SessionBoardScreen } from '@/screens/sessions/SessionBoardScreen';

export default function SessionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SessionBoardScreen id={id} />;
}
