import { attendanceOf } from '@pickleball/core/plans/plan';
import { ANSWERS, type Answer, type Plan } from '@pickleball/core/plans/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui/Segmented';
import { useAccount } from '@/hooks/useAccount';
import { showRequestError } from '@/lib/apiErrors';
import { useAnswerPlanMutation } from '@/slices/plansApi';

/** Shows an answer while it is sent, and goes back to the last one if that fails. */
export function AnswerChoice({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [answerPlan, { isLoading, originalArgs }] = useAnswerPlanMutation();
  const saved = ANSWERS.find((status) => status === attendanceOf(plan, user?.id));

  async function answer(status: Answer): Promise<void> {
    const { error } = await answerPlan({ id: plan.id, status });
    if (error) showRequestError(error, 'plans');
  }

  return (
    <Segmented
      label={t('plans.yourAnswer')}
      value={isLoading ? originalArgs?.status : saved}
      onChange={(status) => void answer(status)}
      options={ANSWERS.map((value) => ({
        value,
        label: t(`plans.status_${value}`),
        testID: `answer-${value}`,
      }))}
    />
  );
}
