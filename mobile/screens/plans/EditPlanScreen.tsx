import { draftOf } from '@pickleball/core/plans/draft';
import type { Plan } from '@pickleball/core/plans/schema';
import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingEditor, PlanEditor } from './PlanEditor';
import { WithPlan } from './WithPlan';
import type { HeaderProps } from '@/components/ui/Header';
import { useAccount } from '@/hooks/useAccount';
import { replaceWith } from '@/lib/navigation';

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

/** Waits for the server once, so that the form does not open on the device's older copy. */
function LatestPlanEditor(props: { header: HeaderProps; plan: Plan; isFetching: boolean }): ReactElement {
  const { header, plan, isFetching } = props;
  const [isReady, setReady] = useState(false);
  if (!isReady && !isFetching) setReady(true);
  if (!isReady) return <LoadingEditor header={header} />;
  return <PlanEditor header={header} name={plan.id} plan={plan} initial={draftOf(plan)} />;
}
