import { mapStartSchema } from '@pickleball/core/schemas/venue';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestVenueScreen } from '@/screens/map/RequestVenueScreen';

export default function RequestVenueRoute(): ReactElement {
  return <RequestVenueScreen start={mapStartSchema.safeParse(useLocalSearchParams()).data} />;
}
