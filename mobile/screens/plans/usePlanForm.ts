import { cleanLine } from '@pickleball/core/common/text';
import {
  changeDraft,
  draftOf,
  isDraftChanged,
  parseDraft,
  planDraftSchema,
  rebaseDraft,
  type PlanDraft,
} from '@pickleball/core/plans/draft';
import { PLAN_LIMITS, type Plan, type PlanFields } from '@pickleball/core/plans/schema';
import { t } from 'i18next';
import { useState } from 'react';
import { z } from 'zod';
import { useDraft } from '@/hooks/useDraft';
import { useFailure } from '@/hooks/useFailure';
import { useInvitePollingInterval, usePartners, type Partners } from '@/hooks/usePartners';
import { useStoredValue } from '@/hooks/useStoredValue';
import { errorCode, errorMessage } from '@/lib/apiErrors';
import { newId } from '@/lib/ids';
import { SEEN_PLANS, useLazyPlanQuery, useSavePlanMutation } from '@/slices/plansApi';

/** A draft with the plan and revision that it began from, so that a save after a restart is still a safe one. */
const editSchema = z.object({
  id: z.string(),
  revision: z.int(),
  base: planDraftSchema,
  draft: planDraftSchema,
});

export interface PlanFormSource {
  /** Tells this form's kept draft from the others. */
  name: string;
  initial: PlanDraft;
  /** Left out for a new one. */
  plan?: Plan;
}

export interface PlanForm {
  isLoaded: boolean;
  draft: PlanDraft;
  /** Changes when the draft is replaced from outside, which its text fields must then show. */
  version: string;
  isChanged: boolean;
  isSaving: boolean;
  /** The member's partners, and anyone still on the plan who no longer is one. */
  invitable: { id: string; label: string }[];
  /** The draft's, without those who cannot be invited, such as a former partner whom a link names. */
  inviteeIds: string[];
  partnersQuery: Partners['query'];
  errors: Partial<Record<keyof PlanFields, string>>;
  /** Why the last try saved nothing. */
  problem: string | undefined;
  change(changes: Partial<PlanDraft>): void;
  /** The plan to save, or null once its errors are on show. */
  submit(): PlanFields | null;
  /** Resolves to undefined when it failed. */
  save(fields: PlanFields): Promise<Plan | undefined>;
  discard(): void;
}

function errorText(field: keyof PlanFields, draft: PlanDraft): string {
  switch (field) {
    case 'startsAt':
    case 'endsAt': {
      const time = draft[field];
      if (typeof time === 'string') return t(`plans.time_${time}`);
      return t(field === 'endsAt' ? 'plans.endBeforeStart' : 'plans.time_incomplete');
    }
    case 'title':
      return cleanLine(draft.title)
        ? t('common.tooLong', { limit: PLAN_LIMITS.titleLength })
        : t('common.required');
    case 'inviteeIds':
      return t('plans.tooManyInvitees', { limit: PLAN_LIMITS.invitees });
    default:
      return t('common.tooLong', {
        limit: field === 'note' ? PLAN_LIMITS.noteLength : PLAN_LIMITS.placeLength,
      });
  }
}

/** Errors show from the first try at saving, and each goes as its field is put right. */
export function usePlanForm({ name, initial, plan }: PlanFormSource): PlanForm {
  const [opening] = useState(() => ({
    id: plan?.id ?? newId(),
    revision: plan?.revision ?? 0,
    base: initial,
    draft: initial,
  }));
  const kept = useDraft(`plan/${name}`, editSchema, opening);
  const seenPlans = useStoredValue(SEEN_PLANS);
  const { partners, query: partnersQuery } = usePartners(useInvitePollingInterval());
  const [savePlan, saving] = useSavePlanMutation();
  const [readPlan, reading] = useLazyPlanQuery();
  const [failure, setFailure] = useFailure();
  const [isMerged, setMerged] = useState(false);
  const [wasSubmitted, setSubmitted] = useState(false);

  // A new plan's draft outlives a save whose answer was lost, and writing over it would edit that plan.
  const isSpent = !plan && !wasSubmitted && seenPlans.value?.some((seen) => seen.id === kept.draft.id);
  const edit = isSpent ? opening : kept.draft;
  const { id, revision, base, draft } = edit;
  const former = (plan?.people ?? [])
    .filter((person) => person.id !== plan?.ownerId && !partners.some((partner) => partner.id === person.id))
    .map((person) => ({ id: person.id, label: person.displayName }));
  const invitable = [...partners, ...former];
  const invitableIds = new Set(invitable.map((person) => person.id));
  const inviteeIds = draft.inviteeIds.filter((invitee) => !partnersQuery.data || invitableIds.has(invitee));
  const faulty =
    (wasSubmitted && parseDraft(draft).error?.issues.map(({ path }) => path[0] as keyof PlanFields)) || [];

  function problem(): string | undefined {
    if (faulty.length > 0) return t('plans.checkFields');
    if (failure === undefined) return undefined;
    return isMerged ? t('plans.merged') : errorMessage(failure, 'plans');
  }

  async function takeInLatest(): Promise<boolean> {
    const { data: latest, isSuccess } = await readPlan({ id });
    if (!isSuccess) return false;
    const theirs = draftOf(latest);
    kept.setDraft((mine) => ({
      id,
      revision: latest.revision,
      base: theirs,
      draft: rebaseDraft(mine.base, mine.draft, theirs),
    }));
    return true;
  }

  return {
    isLoaded: kept.isLoaded && seenPlans.isLoaded,
    draft,
    version: `${id}/${revision}`,
    isChanged: isDraftChanged(base, draft),
    isSaving: saving.isLoading || reading.isFetching,
    invitable,
    inviteeIds,
    partnersQuery,
    errors: Object.fromEntries(faulty.map((field) => [field, errorText(field, draft)])),
    problem: problem(),
    change(changes) {
      if (!isMerged) setFailure(undefined);
      const changed = changeDraft(draft, changes);
      // An edit that was undone must not come back later in place of a newer plan.
      if (!isDraftChanged(base, changed) && base === opening.base) kept.clearDraft();
      else kept.setDraft({ ...edit, draft: changed });
    },
    submit() {
      setSubmitted(true);
      if (isSpent) kept.clearDraft();
      return parseDraft(draft).data ?? null;
    },
    async save(fields) {
      setFailure(undefined);
      const { data: saved, error } = await savePlan({ ...fields, id, inviteeIds, seenRevision: revision });
      if (saved) kept.clearDraft();
      if (errorCode(error) === 'not_a_partner') partnersQuery.refetch();
      setMerged(errorCode(error) === 'plan_changed' && (await takeInLatest()));
      setFailure(error);
      return saved;
    },
    discard: kept.clearDraft,
  };
}
