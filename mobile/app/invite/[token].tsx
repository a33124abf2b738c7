import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InviteScreen } from '@/screens/partners/InviteScreen';

export default function InviteRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <InviteScreen token={token} />;
}
