import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInGate } from '@/components/account/SignInGate';
import { QueryStatus } from '@/components/network/QueryStatus';
import { InviteSheet } from './InviteSheet';
import { PersonRow } from '@/components/account/PersonRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { HeaderProps } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { usePartners } from '@/hooks/usePartners';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useTheme } from '@/hooks/useTheme';
import { goTo } from '@/lib/navigation';

export function PartnersScreen(): ReactElement {
  const { t } = useTranslation();
  const header: HeaderProps = { title: t('account.partners'), backTo: '/me' };
  return (
    <SignInGate screen={header} icon="people" reason={t('partners.signInReason')}>
      <PartnerList header={header} />
    </SignInGate>
  );
}

function PartnerList({ header }: { header: HeaderProps }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const requireSignIn = useRequireSignIn();
  const { partners, query } = usePartners();
  const [isInviting, setInviting] = useState(false);
  return (
    <Screen
      {...header}
      testID="partners"
      footer={
        <Button
          large
          icon="qr-code"
          label={t('partners.invite')}
          onPress={() => requireSignIn(() => setInviting(true))}
          style={grow}
          testID="invite-partner"
        />
      }
    >
      <QueryStatus query={query} />
      {query.data !== undefined && partners.length === 0 && (
        <EmptyState
          icon="people"
          title={t('partners.empty')}
          detail={t('partners.emptyDetail')}
          testID="no-partners"
        />
      )}
      {partners.map((partner) => (
        <Card key={partner.id} onPress={() => goTo(`/partners/${partner.id}`)} testID="partner">
          <PersonRow user={partner} detail={t('partners.since', { date: dayjs(partner.since).format('ll') })}>
            <Icon name="chevron-forward" color={theme.muted} />
          </PersonRow>
        </Card>
      ))}
      {isInviting && (
        <InviteSheet
          onClose={() => {
            setInviting(false);
            void query.refetch();
          }}
        />
      )}
    </Screen>
  );
}
