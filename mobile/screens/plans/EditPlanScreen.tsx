import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanEditor } from '@/components/plans/PlanEditor';
import { WithPlan } from '@/components/plans/WithPlan';
import { useAccount } from '@/hooks/useAccount';
import { draftOf } from '@/hooks/usePlanForm';

export function EditPlanScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const header = { title: t('plans.editPlan'), backTo: `/plan/${id}` };
  return (
    <WithPlan id={id} header={header}>
      {(plan) =>
        plan.ownerId === user?.id ? (
          <PlanEditor header={header} plan={plan} initial={draftOf(plan)} />
        ) : (
          <Redirect href={header.backTo} />
        )
      }
    </WithPlan>
  );
}
