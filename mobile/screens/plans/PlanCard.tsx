import { attendanceOf, attendingRoster } from '@pickleball/core/plans/plan';
import type { Plan } from '@pickleball/core/plans/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/hooks/useAccount';
import { formatSpan } from '@/lib/planText';
import { AttendanceBadge } from './AttendanceBadge';
import { DetailLine, OrganizerLine, PlaceLine } from './DetailLine';

export function PlanCard({ plan, onPress }: { plan: Plan; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Card onPress={onPress} testID="plan-card">
      <AppText variant="heading" userText numberOfLines={2}>
        {plan.title}
      </AppText>
      <DetailLine icon="time-outline" text={formatSpan(plan)} />
      <PlaceLine plan={plan} />
      <OrganizerLine plan={plan} />
      <Row wrap>
        {plan.cancelled ? (
          <Badge label={t('plans.cancelled')} tone="error" icon="close-circle" />
        ) : (
          <>
            <AttendanceBadge status={attendanceOf(plan, user?.id)} />
            <Badge
              label={t('plans.attendingCount', { number: attendingRoster(plan).length })}
              tone="info"
              icon="people"
            />
            {plan.changedSinceAnswer && <Badge label={t('plans.changed')} tone="warning" icon="warning" />}
          </>
        )}
      </Row>
    </Card>
  );
}
