import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReviewScreen } from '@/screens/venues/ReviewScreen';

export default function ReviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewScreen key={id} venueId={id} />;
}
