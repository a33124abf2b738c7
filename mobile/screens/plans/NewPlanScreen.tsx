import { blankDraft, planAgain, type PlanDraft } from '@pickleball/core/plans/draft';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInGate } from '@/components/account/SignInGate';
import type { HeaderProps } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { useVenueQuery } from '@/slices/venuesApi';
import { LoadingEditor, PlanEditor } from './PlanEditor';
import { WithPlan } from './WithPlan';

/** `again` is the id of a plan to copy. */
export type NewPlanParams = { venueId?: string; invite?: string; again?: string };

export function NewPlanScreen({ venueId, invite, again }: NewPlanParams): ReactElement {
  const { t } = useTranslation();
  const header: HeaderProps = { title: t('plans.newPlan'), backTo: '/plans' };
  const name = ['new', venueId, invite, again].filter(Boolean).join('+');
  const [openedAt] = useState(Date.now);
  const [initial, setInitial] = useState<PlanDraft>();
  // Settled once, so that reading the venue again never restarts the form.
  const venue = useVenueQuery(venueId && !initial ? venueId : skipToken);
  if (!initial && !venue.isFetching)
    setInitial({ ...blankDraft(openedAt), venue: venue.data ?? null, inviteeIds: invite ? [invite] : [] });

  if (again)
    return (
      <WithPlan id={again} header={header}>
        {(plan) => <PlanEditor header={header} name={name} initial={planAgain(plan, openedAt)} />}
      </WithPlan>
    );
  return (
    <SignInGate icon="calendar" reason={t('plans.signInReason')} screen={header}>
      {initial ? (
        <PlanEditor
          header={header}
          name={name}
          initial={initial}
          placeNotice={Boolean(venueId) && !initial.venue && <Notice text={t('plans.venueNotLoaded')} />}
        />
      ) : (
        <LoadingEditor header={header} />
      )}
    </SignInGate>
  );
}
