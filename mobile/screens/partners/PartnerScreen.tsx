import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInGate } from '@/components/account/SignInGate';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { QueryStatus } from '@/components/network/QueryStatus';
import { PartnerPortrait } from './PartnerPortrait';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { usePartners, type LabelledPartner } from '@/hooks/usePartners';
import { showRequestError } from '@/lib/apiErrors';
import { goBack, goTo, returnTo } from '@/lib/navigation';
import { useRemovePartnerMutation } from '@/slices/partnersApi';

export function PartnerScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { partners, query } = usePartners();
  const partner = partners.find((candidate) => candidate.id === id);
  return (
    <Screen
      title={t('partners.profile')}
      backTo="/partners"
      testID="partner-profile"
      footer={
        partner && (
          <Button
            large
            icon="calendar"
            label={t('partners.inviteToPractice')}
            onPress={() => goTo(`/plan/new?invite=${id}`)}
            style={grow}
            testID="invite-to-practice"
          />
        )
      }
    >
      <SignInGate icon="people" reason={t('partners.signInReason')}>
        <QueryStatus query={query} rows={2} />
        {partner && <Profile partner={partner} />}
        {!partner && query.data !== undefined && !query.isFetching && (
          <EmptyState
            icon="person"
            title={t('partners.notPartner')}
            action={{ label: t('partners.seePartners'), onPress: () => returnTo('/partners') }}
            testID="not-partner"
          />
        )}
      </SignInGate>
    </Screen>
  );
}

function Profile({ partner }: { partner: LabelledPartner }): ReactElement {
  const { t } = useTranslation();
  const [removePartner, removal] = useRemovePartnerMutation();
  const [overlay, setOverlay] = useState<'remove' | 'report'>();
  const close = (): void => setOverlay(undefined);
  const leave = (): void => goBack('/partners');

  function remove(): void {
    close();
    removePartner(partner.id).unwrap().then(leave, showRequestError);
  }

  return (
    <>
      <PartnerPortrait partner={partner} />
      <MenuRow
        icon="person-remove-outline"
        title={t('partners.remove')}
        disabled={removal.isLoading}
        onPress={() => setOverlay('remove')}
        testID="remove-partner"
      />
      <MenuRow
        icon="flag-outline"
        title={t('moderation.reportOrBlock')}
        onPress={() => setOverlay('report')}
        testID="report"
      />
      {overlay === 'remove' && (
        <ConfirmDialog
          destructive
          title={t('partners.removeTitle')}
          detail={t('partners.removeDetail')}
          confirmLabel={t('partners.remove')}
          onConfirm={remove}
          onCancel={close}
        />
      )}
      {overlay === 'report' && (
        <ReportSheet target={{ kind: 'user', id: partner.id }} onClose={close} onBlocked={leave} />
      )}
    </>
  );
}
