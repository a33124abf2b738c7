import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';

const KeepSheet = lazy(() => import('./KeepSheet'));

const { standalone, userAgent = '' } = (globalThis.navigator ?? {}) as {
  standalone?: boolean;
  userAgent?: string;
};
/** Only Safari has `standalone`, which is true on the Home Screen. The other browsers of iOS store as Safari does. */
const IS_SAFARI_TAB = standalone === undefined ? /iPhone|iPad/.test(userAgent) : !standalone;

/** For a guest with something to lose: Safari erases a site's storage after seven days without a visit. */
export function SafariAdvice(): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!IS_SAFARI_TAB) return null;
  return (
    <>
      <MenuRow
        icon="warning"
        title={t('replica.safariTitle')}
        detail={t('replica.safariDetail')}
        onPress={() => setOpen(true)}
        testID="safari-advice"
      />
      <Suspense>{isOpen && <KeepSheet onClose={() => setOpen(false)} />}</Suspense>
    </>
  );
}
