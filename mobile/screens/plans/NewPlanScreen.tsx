import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInGate } from '@/components/account/SignInGate';
import { PlanEditor } from './PlanEditor';
import { Notice } from '@/components/ui/Notice';
import { newDraft, type PlanDraft } from './usePlanForm';
import { useVenueQuery } from '@/slices/venuesApi';

export type NewPlanParams = { venueId?: string; invite?: string };

export function NewPlanScreen({ venueId, invite }: NewPlanParams): ReactElement {
  const { t } = useTranslation();
  const header = { title: t('plans.newPlan'), backTo: '/plans' } as const;
  const [initial, setInitial] = useState<PlanDraft>();
  // Settled once, so that reading the venue again never restarts the form.
  const venue = useVenueQuery(venueId && !initial ? venueId : skipToken);
  if (!initial && !venue.isFetching)
    setInitial(newDraft({ venue: venue.data ?? null, inviteeIds: invite ? [invite] : [] }));

  return (
    <SignInGate icon="calendar" reason={t('plans.signInReason')} screen={header}>
      <PlanEditor
        header={header}
        initial={initial}
        notice={Boolean(venueId) && !initial?.venue && <Notice text={t('plans.venueNotLoaded')} />}
      />
    </SignInGate>
  );
}
