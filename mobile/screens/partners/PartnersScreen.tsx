import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { SignInGate } from '@/components/account/SignInGate';
import { QueryStatus } from '@/components/network/QueryStatus';
import { PersonRow } from '@/components/account/PersonRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { HeaderProps } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { grow } from '@/components/ui/Row';
import { pageContent, Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { useInvitePollingInterval, usePartners, type LabelledPartner } from '@/hooks/usePartners';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useTheme } from '@/hooks/useTheme';
import { distinctInitials } from '@/lib/initials';
import { goTo } from '@/lib/navigation';
import { InviteSheet } from './InviteSheet';
import { OpenInvites } from './OpenInvites';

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
  const requireSignIn = useRequireSignIn();
  const { partners, query } = usePartners(useInvitePollingInterval());
  const letters = distinctInitials(partners.map(({ displayName }) => displayName));
  const [isInviting, setInviting] = useState(false);
  return (
    <Screen
      {...header}
      scroll={false}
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
      <FlatList
        data={partners}
        contentContainerStyle={pageContent}
        tabIndex={0}
        ListHeaderComponentStyle={{ gap: SPACE.l }}
        ListHeaderComponent={
          <>
            <QueryStatus query={query} />
            <OpenInvites />
          </>
        }
        ListEmptyComponent={
          query.data === undefined ? null : (
            <EmptyState
              icon="people"
              title={t('partners.empty')}
              detail={t('partners.emptyDetail')}
              testID="no-partners"
            />
          )
        }
        renderItem={({ item, index }) => <PartnerCard partner={item} letters={letters[index]} />}
      />
      {isInviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}

function PartnerCard({ partner, letters }: { partner: LabelledPartner; letters?: string }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Card onPress={() => goTo(`/partners/${partner.id}`)} testID="partner">
      <PersonRow
        user={partner}
        letters={letters}
        detail={t('partners.since', { date: dayjs(partner.since).format('ll') })}
      >
        <Icon name="chevron-forward" color={theme.muted} />
      </PersonRow>
    </Card>
  );
}
