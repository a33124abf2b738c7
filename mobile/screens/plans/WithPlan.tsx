import type { Plan } from '@pickleball/core/plans/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInGate } from '@/components/account/SignInGate';
import { QueryStatus } from '@/components/network/QueryStatus';
import type { HeaderProps } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { usePlan, type SeenQuery } from './usePlans';

interface WithPlanProps {
  id: string;
  header: HeaderProps;
  children(plan: Plan, query: SeenQuery<Plan>): ReactElement;
}

/** Stands in for a plan's screen until there is a member and a plan to show them. */
export function WithPlan({ id, header, children }: WithPlanProps): ReactElement {
  const { t } = useTranslation();
  const query = usePlan(id);
  return (
    <SignInGate icon="calendar" reason={t('plans.signInReason')} screen={header}>
      {query.data ? (
        children(query.data, query)
      ) : (
        <Screen {...header}>
          <QueryStatus query={query} feature="plans" />
        </Screen>
      )}
    </SignInGate>
  );
}
