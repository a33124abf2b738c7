import { splitByTime } from '@pickleball/core/plans/plan';
import type { Plan } from '@pickleball/core/plans/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatus } from '@/components/network/QueryStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { usePlans } from './usePlans';
import { PlanCard } from './PlanCard';
import { useFirstRows } from './useFirstRows';

const FIRST_PLANS = 12;

interface PlanListProps {
  onPress(plan: Plan): void;
  hideCancelled?: boolean;
}

function PlanSection({
  half,
  plans,
  onPress,
}: Pick<PlanListProps, 'onPress'> & { half: 'upcoming' | 'past'; plans: Plan[] }): ReactElement {
  const { t } = useTranslation();
  const [shown, moreButton] = useFirstRows(plans, FIRST_PLANS);
  return (
    <Section title={t(`plans.${half}`)} testID={`plans-${half}`}>
      {shown.map((plan) => (
        <PlanCard key={plan.id} plan={plan} onPress={() => onPress(plan)} />
      ))}
      {moreButton}
    </Section>
  );
}

export function PlanList({ onPress, hideCancelled }: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const query = usePlans();
  const plans = query.data?.filter(({ cancelled }) => !(cancelled && hideCancelled));
  const [openedAt] = useState(Date.now);
  const halves = splitByTime(plans ?? [], query.startedTimeStamp ?? openedAt);
  return (
    <>
      <QueryStatus query={query} feature="plans" />
      {plans?.length === 0 && (
        <EmptyState
          icon="calendar"
          title={t('plans.empty')}
          detail={t('plans.emptyDetail')}
          testID="no-plans"
        />
      )}
      {(['upcoming', 'past'] as const)
        .filter((half) => halves[half].length > 0)
        .map((half) => (
          <PlanSection key={half} half={half} plans={halves[half]} onPress={onPress} />
        ))}
    </>
  );
}
