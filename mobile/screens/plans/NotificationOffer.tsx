import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { notifier } from '@/lib/notifier';

/** The one place that asks for permission, on a tap, as browsers require. */
export function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const [isOffered, setOffered] = useState(false);
  useEffect(() => void notifier.canAsk().then(setOffered), []);
  if (!isOffered) return null;
  return (
    <MenuRow
      icon="notifications"
      title={t('plans.allowNotifications')}
      detail={t('plans.allowNotificationsDetail')}
      onPress={() => void notifier.register().then(() => setOffered(false))}
      testID="allow-notifications"
    />
  );
}
