import type { Plan } from '@pickleball/core/plans/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatus } from '@/components/network/QueryStatus';
import { AnswerChoice } from './AnswerChoice';
import { CalendarButtons } from './CalendarButtons';
import { CancelPlanButton } from './CancelPlanButton';
import { DetailLine, OrganizerLine, PlaceLine } from './DetailLine';
import { PeopleSection } from './PeopleSection';
import { MarkNewsSeen } from './PlanNews';
import { WithPlan } from './WithPlan';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { goTo } from '@/lib/navigation';
import { formatSpan } from '@/lib/planText';

function Details({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { venue } = plan;
  return (
    <Card testID="plan-details">
      <AppText variant="title" role="heading" userText>
        {plan.title}
      </AppText>
      <DetailLine icon="time-outline" text={formatSpan(plan)} testID="plan-when" />
      <PlaceLine plan={plan} />
      <OrganizerLine plan={plan} />
      {plan.note !== '' && <DetailLine icon="document-text-outline" text={plan.note} />}
      {venue && (
        <Button
          variant="soft"
          icon="map-outline"
          label={t('plans.showOnMap')}
          onPress={() => goTo(`/map?venue=${venue.id}`)}
          testID="show-on-map"
        />
      )}
    </Card>
  );
}

export function PlanScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const header = { title: t('plans.plan'), backTo: '/plans' } as const;
  const canChange = (plan: Plan): boolean => !plan.cancelled && plan.ownerId === user?.id;
  return (
    <WithPlan id={id} header={header}>
      {(plan, query) => (
        <Screen
          {...header}
          testID="plan-screen"
          actions={
            canChange(plan) && (
              <IconButton
                icon="create-outline"
                label={t('plans.editPlan')}
                onPress={() => goTo(`/plan/${id}/edit`)}
                testID="edit-plan"
              />
            )
          }
          footer={
            !plan.cancelled && (
              <Button
                label={t('plans.startSession')}
                icon="play"
                onPress={() => goTo(`/session/new?planId=${id}`)}
                large
                style={grow}
                testID="start-plan-session"
              />
            )
          }
        >
          <QueryStatus query={query} feature="plans" />
          {!query.isFetching && !query.error && <MarkNewsSeen planId={id} />}
          {plan.cancelled && (
            <Notice tone="error" text={t('plans.error_plan_cancelled')} testID="plan-cancelled" />
          )}
          <Details plan={plan} />
          {!plan.cancelled && (
            <>
              {plan.changedSinceAnswer && <Notice text={t('plans.changedDetail')} testID="plan-changed" />}
              <AnswerChoice plan={plan} />
              <CalendarButtons plan={plan} />
            </>
          )}
          {plan.ownerId === user?.id && (
            <Button
              variant="outline"
              icon="copy-outline"
              label={t('plans.planAgain')}
              onPress={() => goTo(`/plan/new?again=${id}`)}
              testID="plan-again"
            />
          )}
          <PeopleSection plan={plan} />
          {canChange(plan) && <CancelPlanButton id={id} />}
        </Screen>
      )}
    </WithPlan>
  );
}
