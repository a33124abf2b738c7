import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewPlanScreen, type NewPlanParams } from '@/screens/plans/NewPlanScreen';

export default function NewPlanRoute(): ReactElement {
  const { venueId, invite } = useLocalSearchParams<NewPlanParams>();
  return <NewPlanScreen venueId={venueId} invite={invite} />;
}
