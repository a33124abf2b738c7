import type { WaitingVenue } from '@pickleball/core/moderation/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { PersonRow } from '@/components/account/PersonRow';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { NearbyVenues } from '@/screens/venues/NearbyVenues';
import { useDecideVenueMutation } from '@/slices/moderationApi';
import { VerdictButton } from './VerdictButton';

export function VenueRequestCard({
  request,
  letters,
}: {
  request: WaitingVenue;
  letters?: string;
}): ReactElement {
  const { t } = useTranslation();
  const [decide] = useDecideVenueMutation();
  const { id, author, name, lat, lng, address, indoor, note } = request;
  return (
    <Card testID="venue-request">
      <PersonRow user={author} letters={letters}>
        <Badge label={t(indoor ? 'venues.indoor' : 'venues.outdoor')} />
      </PersonRow>
      <AppText variant="heading" userText>
        {name}
      </AppText>
      {Boolean(address) && (
        <AppText variant="caption" muted userText>
          {address}
        </AppText>
      )}
      {Boolean(note) && <AppText userText>{note}</AppText>}
      <Row>
        <Chip
          icon="open-outline"
          label={`${lat.toFixed(5)}, ${lng.toFixed(5)}`}
          onPress={() =>
            void Linking.openURL(
              `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`,
            )
          }
        />
      </Row>
      <NearbyVenues lat={lat} lng={lng} />
      <Row>
        <VerdictButton verdict="reject" send={() => decide({ id, status: 'rejected' })} />
        <VerdictButton verdict="approve" send={() => decide({ id, status: 'approved' })} />
      </Row>
    </Card>
  );
}
