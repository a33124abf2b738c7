import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlanScreen } from '@/screens/plans/PlanScreen';

export default function PlanRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanScreen id={id} />;
}
