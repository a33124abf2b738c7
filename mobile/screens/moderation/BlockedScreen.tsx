import type { PublicUser } from '@pickleball/core/account/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInGate } from '@/components/account/SignInGate';
import { QueryStatus } from '@/components/network/QueryStatus';
import { PersonRow } from '@/components/account/PersonRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { showRequestError } from '@/lib/apiErrors';
import { initialsById } from '@/lib/initials';
import { useBlockedQuery, useUnblockMutation } from '@/slices/moderationApi';

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.blocked')} backTo="/me" testID="blocked">
      <SignInGate icon="ban">
        <BlockedList />
      </SignInGate>
    </Screen>
  );
}

function BlockedList(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedQuery();
  const letters = initialsById(query.data ?? []);
  return (
    <>
      <QueryStatus query={query} />
      {query.data?.length === 0 && (
        <EmptyState
          icon="ban"
          title={t('moderation.noBlocked')}
          detail={t('moderation.noBlockedDetail')}
          testID="no-blocked"
        />
      )}
      {query.data?.map((user) => (
        <BlockedCard key={user.id} user={user} letters={letters.get(user.id)} />
      ))}
    </>
  );
}

function BlockedCard({ user, letters }: { user: PublicUser; letters?: string }): ReactElement {
  const { t } = useTranslation();
  const [unblock, { isLoading }] = useUnblockMutation();
  return (
    <Card testID="blocked-person">
      <PersonRow user={user} letters={letters}>
        <Button
          variant="outline"
          label={t('moderation.unblock')}
          busy={isLoading}
          onPress={() => void unblock(user.id).unwrap().catch(showRequestError)}
          testID="unblock"
        />
      </PersonRow>
    </Card>
  );
}
