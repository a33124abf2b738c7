import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PartnerScreen } from '@/screens/partners/PartnerScreen';

export default function PartnerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PartnerScreen id={id} />;
}
