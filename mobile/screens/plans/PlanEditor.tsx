import { setsPastStart } from '@pickleball/core/plans/draft';
import type { PlanFields } from '@pickleball/core/plans/schema';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import type { HeaderProps } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { useLeaveWhenDone } from '@/hooks/useLeaveWhenDone';
import { replaceWith } from '@/lib/navigation';
import { formatMoment } from '@/lib/planText';
import { DateTimeField } from './DateTimeField';
import { InviteeField } from './InviteeField';
import { PlaceField } from './PlaceField';
import { usePlanForm, type PlanForm, type PlanFormSource } from './usePlanForm';

interface PlanEditorProps extends PlanFormSource {
  header: HeaderProps;
  /** Shown until the plan has a place. */
  placeNotice?: ReactNode;
}

export function LoadingEditor({ header }: { header: HeaderProps }): ReactElement {
  return (
    <Screen {...header}>
      <Skeleton />
    </Screen>
  );
}

export function PlanEditor({ header, placeNotice, ...source }: PlanEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = usePlanForm(source);
  const [isDone, leave] = useLeaveWhenDone(header.backTo ?? '/plans');
  const [questioned, setQuestioned] = useState<PlanFields>();

  async function save(fields: PlanFields): Promise<void> {
    setQuestioned(undefined);
    const saved = await form.save(fields);
    if (!saved) return;
    if (source.plan) leave();
    else replaceWith(`/plan/${saved.id}`);
  }

  function submit(): void {
    const fields = form.submit();
    if (!fields) return;
    if (setsPastStart(fields, source.plan, Date.now())) setQuestioned(fields);
    else void save(fields);
  }

  if (!form.isLoaded) return <LoadingEditor header={header} />;
  return (
    <Screen
      {...header}
      testID="plan-editor"
      footer={
        <View style={[grow, { gap: SPACE.s }]}>
          {form.problem !== undefined && <Notice tone="error" text={form.problem} testID="plan-not-saved" />}
          <Button
            label={t('common.save')}
            onPress={submit}
            busy={form.isSaving}
            once
            large
            testID="save-plan"
          />
        </View>
      }
    >
      <OfflineBanner />
      {!form.draft.venue && !form.draft.placeText && placeNotice}
      <Fields key={form.version} form={form} />
      {questioned && (
        <ConfirmDialog
          title={t('plans.pastTitle')}
          detail={formatMoment(questioned.startsAt)}
          confirmLabel={t('plans.saveAnyway')}
          cancelLabel={t('plans.changeTime')}
          onConfirm={() => void save(questioned)}
          onCancel={() => setQuestioned(undefined)}
        />
      )}
      <DiscardGuard
        hasEntries={form.isChanged}
        isSending={form.isSaving}
        isDone={isDone}
        onDiscard={form.discard}
      />
    </Screen>
  );
}

function Fields({ form }: { form: PlanForm }): ReactElement {
  const { t } = useTranslation();
  const { draft, errors, change } = form;
  const [initial] = useState(draft);
  return (
    <>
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
      <InviteeField form={form} />
      <TextField
        label={t('plans.note')}
        multiline
        defaultValue={initial.note}
        onChangeText={(note) => change({ note })}
        error={errors.note}
        testID="plan-note"
      />
    </>
  );
}
