import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

/** Asks before going back from a form that holds entries. A form that saves leaves by `replace`, which passes. */
export function DiscardGuard({ hasEntries }: { hasEntries: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(hasEntries, ({ data: { action } }) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : setHeld(action),
  );
  if (!held) return null;
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      destructive
      onConfirm={() => navigation.dispatch(held)}
      onCancel={() => setHeld(undefined)}
    />
  );
}
