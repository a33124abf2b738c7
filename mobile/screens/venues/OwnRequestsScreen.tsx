import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInGate } from '@/components/account/SignInGate';
import { QueryStatus } from '@/components/network/QueryStatus';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useOwnRequestsQuery } from '@/slices/venuesApi';

const TONES = { pending: 'neutral', approved: 'success', rejected: 'error' } as const;

function OwnRequests(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnRequestsQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen title={t('venues.myRequests')} backTo="/map" testID="own-requests">
      <QueryStatus query={query} feature="venues" />
      {query.data?.length === 0 && (
        <EmptyState
          icon="location"
          title={t('venues.noRequests')}
          detail={t('venues.noVenuesDetail')}
          testID="no-requests"
        />
      )}
      {query.data?.map(({ id, name, address, status }) => (
        <Card key={id} testID="own-request">
          <AppText variant="heading" userText>
            {name}
          </AppText>
          {address !== '' && (
            <AppText variant="caption" muted userText>
              {address}
            </AppText>
          )}
          <Row>
            <Badge tone={TONES[status]} label={t(`venues.request_${status}`)} />
          </Row>
        </Card>
      ))}
    </Screen>
  );
}

export function OwnRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInGate
      icon="location"
      reason={t('venues.signInToRequest')}
      screen={{ title: t('venues.myRequests'), backTo: '/map' }}
    >
      <OwnRequests />
    </SignInGate>
  );
}
