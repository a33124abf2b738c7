import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveWarning } from '@/lib/browserLeaving';
import { showUntilDone } from '@/lib/toast';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog(props: { onConfirm(): void; onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      title={t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      destructive
    />
  );
}

/** Stands in for the question while a request is on its way. */
export function StillSending(): null {
  const { t } = useTranslation();
  useEffect(() => showUntilDone(t('common.stillSending')), [t]);
  return null;
}

interface DiscardGuardProps {
  hasEntries: boolean;
  /** A request that has left cannot be discarded, so the form stays open until it is answered. */
  isSending?: boolean;
  /** From `useLeaveWhenDone`. It outranks the others, since a request's state can be a render behind its answer. */
  isDone?: boolean;
  /** Clears a draft that is kept on the device. Closing the tab still asks, since a private window keeps nothing. */
  onDiscard?(): void;
}

/** Asks before leaving a form that holds entries. A form that saves leaves by `replaceWith`, which passes. */
export function DiscardGuard({
  hasEntries,
  isSending = false,
  isDone,
  onDiscard,
}: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  const [allowed, setAllowed] = useState<NavigationAction>();
  const [isWaiting, setWaiting] = useState(false);
  if (isSending && held) {
    setHeld(undefined);
    setWaiting(true);
  } else if (!isSending && isWaiting) setWaiting(false);
  const isGuarded = (hasEntries || isSending) && !isDone;
  useLeaveWarning(isGuarded);
  // iOS refuses a swipe back only after the screen has begun to slide. The Back button asks.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isGuarded }), [navigation, isGuarded]);
  // The screen leaves only once the dialog has closed.
  useEffect(() => {
    if (allowed) navigation.dispatch(allowed);
  }, [navigation, allowed]);
  usePreventRemove(isGuarded, ({ data: { action } }) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : setHeld(action),
  );

  if (!held) return isWaiting ? <StillSending /> : null;
  return (
    <DiscardDialog
      onConfirm={() => {
        onDiscard?.();
        setHeld(undefined);
        setAllowed(held);
      }}
      onCancel={() => setHeld(undefined)}
    />
  );
}
