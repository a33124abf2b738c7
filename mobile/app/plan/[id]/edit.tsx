import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditPlanScreen } from '@/screens/plans/EditPlanScreen';

export default function EditPlanRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPlanScreen id={id} />;
}
