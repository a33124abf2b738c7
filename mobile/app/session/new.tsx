import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SessionSetupScreen } from '@/screens/sessions/SessionSetupScreen';

export default function NewSessionRoute(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId?: string }>();
  return <SessionSetupScreen initialPlanId={planId} />;
}
