import { mapStartSchema } from '@pickleball/core/venues/schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestVenueScreen } from '@/screens/venues/RequestVenueScreen';

export default function RequestVenueRoute(): ReactElement {
  return <RequestVenueScreen start={mapStartSchema.safeParse(useLocalSearchParams()).data} />;
}
