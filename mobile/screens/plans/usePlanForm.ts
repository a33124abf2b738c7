import { USUAL_LENGTH_MS } from '@pickleball/core/plans/plan';
import { PLAN_LIMITS, planFieldsSchema, type Plan, type PlanFields } from '@pickleball/core/plans/schema';
import { cleanLine } from '@pickleball/core/common/text';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { useState } from 'react';
import type { PickedTime } from './DateTimeFrame';

export interface PlanDraft {
  title: string;
  startsAt: PickedTime;
  endsAt: PickedTime;
  venue: Plan['venue'];
  placeText: string;
  note: string;
  inviteeIds: string[];
}

export interface PlanForm {
  draft: PlanDraft;
  isChanged: boolean;
  errors: Partial<Record<keyof PlanFields, string>>;
  change(changes: Partial<PlanDraft>): void;
  /** The plan to save, or null once its errors are on show. */
  submit(): PlanFields | null;
}

export function newDraft(given: Pick<PlanDraft, 'venue' | 'inviteeIds'>): PlanDraft {
  const startsAt = dayjs().add(1, 'hour').startOf('hour').valueOf();
  return { title: '', startsAt, endsAt: startsAt + USUAL_LENGTH_MS, placeText: '', note: '', ...given };
}

export function draftOf({
  title,
  startsAt,
  endsAt,
  venue,
  placeText,
  note,
  people,
  ownerId,
}: Plan): PlanDraft {
  const inviteeIds = people.map(({ id }) => id).filter((id) => id !== ownerId);
  return { title, startsAt, endsAt, venue, placeText, note, inviteeIds };
}

function lengthOf({ startsAt, endsAt }: PlanDraft): number | undefined {
  const isSpan = typeof startsAt === 'number' && typeof endsAt === 'number' && endsAt > startsAt;
  return isSpan ? endsAt - startsAt : undefined;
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
export function usePlanForm(initial: PlanDraft): PlanForm {
  const [draft, setDraft] = useState(initial);
  const [saved] = useState(initial);
  const [length, setLength] = useState(lengthOf(initial) ?? USUAL_LENGTH_MS);
  const [wasSubmitted, setSubmitted] = useState(false);
  const { venue, placeText } = draft;
  const parsed = planFieldsSchema.safeParse({
    ...draft,
    venueId: venue?.id,
    placeText: venue ? '' : placeText,
  });
  const faulty = (wasSubmitted && parsed.error?.issues.map(({ path }) => path[0] as keyof PlanFields)) || [];

  return {
    draft,
    isChanged: JSON.stringify(draft) !== JSON.stringify(saved),
    errors: Object.fromEntries(faulty.map((field) => [field, errorText(field, draft)])),
    change(changes) {
      if (changes.endsAt !== undefined) setLength(lengthOf({ ...draft, ...changes }) ?? length);
      // As in a calendar, the end follows the start.
      const end = typeof changes.startsAt === 'number' && { endsAt: changes.startsAt + length };
      setDraft((current) => ({ ...current, ...changes, ...end }));
    },
    submit() {
      setSubmitted(true);
      return parsed.data ?? null;
    },
  };
}
