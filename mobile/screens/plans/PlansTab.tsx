import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInGate } from '@/components/account/SignInGate';
import { NotificationOffer } from './NotificationOffer';
import { PlanList } from './PlanList';
import { PlanNews } from './PlanNews';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { goTo } from '@/lib/navigation';

export function PlansTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('common.tab_plans')}>
      <SignInGate icon="calendar" reason={t('plans.signInReason')}>
        <Button
          label={t('plans.newPlan')}
          icon="add-circle"
          onPress={() => goTo('/plan/new')}
          large
          testID="new-plan"
        />
        <PlanNews />
        <NotificationOffer />
        <PlanList onPress={({ id }) => goTo(`/plan/${id}`)} />
      </SignInGate>
    </Screen>
  );
}
