import type { Plan } from '@pickleball/core/plans/schema';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import type { HeaderProps } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { useInvitable } from './useInvitable';
import { useLeaveWhenDone } from '@/hooks/useLeaveWhenDone';
import { usePlanForm, type PlanDraft } from './usePlanForm';
import { errorCode, errorMessage } from '@/lib/apiErrors';
import { newId } from '@/lib/ids';
import { replaceWith } from '@/lib/navigation';
import { useSavePlanMutation } from '@/slices/plansApi';
import { DateTimeField } from './DateTimeField';
import { InviteeField } from './InviteeField';
import { PlaceField } from './PlaceField';

interface PlanEditorProps {
  header: HeaderProps;
  /** Undefined while it loads. */
  initial: PlanDraft | undefined;
  /** Left out for a new one. */
  plan?: Plan;
  notice?: ReactNode;
}

export function PlanEditor({ initial, ...props }: PlanEditorProps): ReactElement {
  return initial ? (
    <DraftEditor {...props} initial={initial} />
  ) : (
    <Screen {...props.header}>
      <Skeleton />
    </Screen>
  );
}

function DraftEditor({
  header,
  initial,
  plan,
  notice,
}: PlanEditorProps & { initial: PlanDraft }): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(() => plan?.id ?? newId());
  const form = usePlanForm(initial);
  const invitable = useInvitable(plan);
  const [savePlan, saving] = useSavePlanMutation();
  const [isDone, leave] = useLeaveWhenDone(`/plan/${id}`);
  const { draft, errors, change } = form;
  const hasErrors = Object.keys(errors).length > 0;

  async function save(): Promise<void> {
    const fields = form.submit();
    if (!fields) return;
    const { error } = await savePlan({ ...fields, id, inviteeIds: invitable.onOffer(fields.inviteeIds) });
    if (!error) return plan ? leave() : replaceWith(`/plan/${id}`);
    if (errorCode(error) === 'not_a_partner') invitable.query.refetch();
  }

  return (
    <Screen
      {...header}
      testID="plan-editor"
      footer={
        <View style={[grow, { gap: SPACE.s }]}>
          {(hasErrors || saving.isError) && (
            <Notice
              tone="error"
              text={hasErrors ? t('plans.checkFields') : errorMessage(saving.error, 'plans')}
              testID="plan-not-saved"
            />
          )}
          <Button
            label={t('common.save')}
            onPress={() => void save()}
            busy={saving.isLoading}
            large
            testID="save-plan"
          />
        </View>
      }
    >
      <OfflineBanner />
      {notice}
      <TextField
        label={t('plans.title')}
        defaultValue={initial.title}
        onChangeText={(title) => change({ title })}
        error={errors.title}
        testID="plan-title"
      />
      <DateTimeField
        label={t('plans.starts')}
        value={draft.startsAt}
        onChange={(startsAt) => change({ startsAt })}
        error={errors.startsAt}
        testID="plan-start"
      />
      <DateTimeField
        label={t('plans.ends')}
        value={draft.endsAt}
        onChange={(endsAt) => change({ endsAt })}
        error={errors.endsAt}
        testID="plan-end"
      />
      <PlaceField form={form} />
      <InviteeField form={form} invitable={invitable} />
      <TextField
        label={t('plans.note')}
        multiline
        defaultValue={initial.note}
        onChangeText={(note) => change({ note })}
        error={errors.note}
        testID="plan-note"
      />
      <DiscardGuard hasEntries={form.isChanged && !isDone} />
    </Screen>
  );
}
