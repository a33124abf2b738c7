import type { Plan } from '@pickleball/core/plans/schema';
import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanEditor } from './PlanEditor';
import { WithPlan } from './WithPlan';
import type { HeaderProps } from '@/components/ui/Header';
import { useAccount } from '@/hooks/useAccount';
import { replaceWith } from '@/lib/navigation';
import { draftOf, type PlanDraft } from './usePlanForm';

export function EditPlanScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const header: HeaderProps = { title: t('plans.editPlan'), backTo: `/plan/${id}` };
  return (
    <WithPlan id={id} header={header}>
      {(plan, { isFetching }) =>
        plan.ownerId === user?.id && !plan.cancelled ? (
          <LatestPlanEditor header={header} plan={plan} isFetching={isFetching} />
        ) : (
          <ShowPlanInstead id={id} />
        )
      }
    </WithPlan>
  );
}

function ShowPlanInstead({ id }: { id: string }): null {
  useFocusEffect(() => replaceWith(`/plan/${id}`));
  return null;
}

/** Waits for the server once, since saving the device's older copy would undo edits made elsewhere. */
function LatestPlanEditor(props: { header: HeaderProps; plan: Plan; isFetching: boolean }): ReactElement {
  const { header, plan, isFetching } = props;
  const [initial, setInitial] = useState<PlanDraft>();
  if (!initial && !isFetching) setInitial(draftOf(plan));
  return <PlanEditor header={header} plan={plan} initial={initial} />;
}
