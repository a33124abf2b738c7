import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOnline } from '@/hooks/useOnline';
import { useServices } from '@/hooks/useStore';
import { errorCode, errorMessage } from '@/lib/apiErrors';
import type { Catalogue } from '@/locales/types';
import { OfflineBanner } from './OfflineBanner';

interface QueryStatusProps {
  /** What a query hook returned. */
  query: { data?: unknown; error?: unknown; isFetching: boolean; refetch(): unknown };
  /** The catalogue whose `error_<code>` strings come first. */
  feature?: keyof Catalogue;
  /** How many grey cards stand in while it loads. */
  rows?: number;
}

/**
 * Goes above a query's content, and holds the offline banner. With no data it fills the page with a
 * skeleton or the failure; with data it only says when that may be out of date.
 */
export function QueryStatus({ query, feature, rows }: QueryStatusProps): ReactElement {
  const { t } = useTranslation();
  const { signInPrompt } = useServices();
  const isOnline = useOnline();
  const failure = query.isFetching ? undefined : query.error;
  const code = failure ? errorCode(failure) : undefined;
  const action: ButtonProps =
    code === 'unauthorized'
      ? { label: t('account.signIn'), onPress: () => void signInPrompt.open(), testID: 'sign-in' }
      : { label: t('common.retry'), onPress: () => void query.refetch(), testID: 'retry' };

  if (query.data === undefined)
    return (
      <>
        <OfflineBanner />
        {failure ? (
          <EmptyState
            icon={code === 'offline' ? 'cloud-offline' : 'alert'}
            title={errorMessage(failure, feature)}
            action={action}
            testID="query-error"
          />
        ) : (
          <Skeleton rows={rows} />
        )}
      </>
    );
  if (!failure || !isOnline) return <OfflineBanner />;
  return (
    <>
      <Notice text={errorMessage(failure, feature)} testID="query-error" />
      <Button variant="soft" {...action} />
    </>
  );
}
