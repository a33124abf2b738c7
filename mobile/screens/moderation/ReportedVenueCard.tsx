import type { ReportedVenue } from '@pickleball/core/moderation/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { goTo } from '@/lib/navigation';
import { useDismissReportsMutation } from '@/slices/moderationApi';
import { ReportReasons } from './ReportReasons';
import { VerdictButton } from './VerdictButton';

export function ReportedVenueCard({ venue }: { venue: ReportedVenue }): ReactElement {
  const { t } = useTranslation();
  const [dismissReports] = useDismissReportsMutation();
  return (
    <Card testID="moderated-venue">
      <Row>
        <AppText variant="heading" userText style={grow}>
          {venue.name}
        </AppText>
        <Badge label={t('venues.venue')} />
      </Row>
      {venue.address !== '' && (
        <AppText variant="caption" muted userText>
          {venue.address}
        </AppText>
      )}
      <ReportReasons tally={venue} />
      <Button
        variant="soft"
        label={t('moderation.manageVenue')}
        onPress={() => goTo(`/venue/${venue.id}/edit`)}
        testID="manage-venue"
      />
      <Row>
        <VerdictButton verdict="dismiss" send={() => dismissReports({ kind: 'venue', id: venue.id })} />
      </Row>
    </Card>
  );
}
