import { attendanceOf } from '@pickleball/core/plans/plan';
import { ANSWERS, type Answer, type Plan } from '@pickleball/core/plans/schema';
import { useEffect, useRef, type ReactElement } from 'react';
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
  /** The latest answer's number, or 0 once the screen has closed. */
  const latest = useRef(0);
  useEffect(() => () => void (latest.current = 0), []);

  async function answer(status: Answer, after = plan.answerRevision): Promise<void> {
    const answerRevision = Math.max(after, latest.current) + 1;
    latest.current = answerRevision;
    const { data, error } = await answerPlan({
      id: plan.id,
      status,
      seenRevision: plan.revision,
      answerRevision,
    });
    if (latest.current > answerRevision) return;
    if (error) return showRequestError(error, 'plans');
    // An answer given earlier on another device had taken this number.
    if (latest.current === answerRevision && attendanceOf(data, user?.id) !== status)
      await answer(status, data.answerRevision);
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
