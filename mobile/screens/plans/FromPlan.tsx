import type { Plan } from '@pickleball/core/plans/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/hooks/useAccount';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { PlanList } from './PlanList';
import { usePlan } from './usePlans';

interface FromPlanProps {
  plan: Plan | undefined;
  /** Whether picking a plan would lose players that were added by hand. */
  hasEntries: boolean;
  onPick(planId: string): void;
}

/** Session Setup's way to take its roster from a plan. */
export function FromPlan({ plan, hasEntries, onPick }: FromPlanProps): ReactElement {
  const { t } = useTranslation();
  const { isSignedIn } = useAccount();
  const requireSignIn = useRequireSignIn();
  const [isOpen, setOpen] = useState(false);
  const [unconfirmedId, setUnconfirmedId] = useState<string>();

  function pick({ id }: Plan): void {
    setOpen(false);
    if (hasEntries) setUnconfirmedId(id);
    else onPick(id);
  }

  return (
    <>
      <MenuRow
        icon="calendar"
        title={plan?.title ?? t('plans.fromPlan')}
        userText={plan !== undefined}
        detail={t(plan ? 'plans.fromPlan' : 'plans.fromPlanDetail')}
        // An expired sign-in still opens the plans on the device.
        onPress={() => (isSignedIn ? setOpen(true) : requireSignIn(() => setOpen(true)))}
        testID="from-plan"
      />
      {plan && <AnswersStatus key={plan.id} id={plan.id} />}
      {isOpen && (
        <Sheet title={t('plans.fromPlan')} onClose={() => setOpen(false)} testID="plan-picker">
          <PlanList hideCancelled onPress={pick} />
        </Sheet>
      )}
      {unconfirmedId !== undefined && (
        <ConfirmDialog
          title={t('plans.replaceTitle')}
          confirmLabel={t('plans.replace')}
          onConfirm={() => {
            onPick(unconfirmedId);
            setUnconfirmedId(undefined);
          }}
          onCancel={() => setUnconfirmedId(undefined)}
        />
      )}
    </>
  );
}

/** The roster comes from the device's copy until the server has answered. */
function AnswersStatus({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const [openedAt] = useState(Date.now);
  const { fulfilledTimeStamp = 0, error, isFetching } = usePlan(id);
  if (fulfilledTimeStamp >= openedAt) return null;
  return error && !isFetching ? (
    <Notice text={t('plans.answersUnchecked')} testID="answers-unchecked" />
  ) : (
    <Notice tone="info" icon="refresh" text={t('plans.checkingAnswers')} testID="checking-answers" />
  );
}
