import { inviteTokenSchema } from '@pickleball/core/partners/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatus } from '@/components/network/QueryStatus';
import { PartnerPortrait } from './PartnerPortrait';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useStore';
import { errorCode } from '@/lib/apiErrors';
import { goTo, replaceWith } from '@/lib/navigation';
import { useAcceptInviteQuery, useInviteStatusQuery } from '@/slices/partnersApi';

const REFUSALS = {
  expired: { icon: 'time', advice: 'partners.askAgain' },
  used: { icon: 'checkmark-done', advice: 'partners.askAgain' },
  unknown: { icon: 'unlink', advice: 'partners.askAgain' },
  own: { icon: 'paper-plane', advice: 'partners.sendItOn' },
  blocked: { icon: 'ban', advice: 'partners.unblockFirst' },
} as const;
type Refusal = keyof typeof REFUSALS;

const REFUSAL_OF_CODE: Partial<Record<string, Refusal>> = {
  invite_expired: 'expired',
  invite_used: 'used',
  not_found: 'unknown',
  invite_own: 'own',
  invite_blocked: 'blocked',
};

export function InviteScreen({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const Body = user ? Acceptance : Invitation;
  return (
    <Screen title={t('partners.inviteTitle')} testID="invite">
      {inviteTokenSchema.safeParse({ token }).success ? (
        <Body key={user?.id} token={token} />
      ) : (
        <Refused refusal="unknown" />
      )}
    </Screen>
  );
}

function Invitation({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { signInPrompt } = useServices();
  const query = useInviteStatusQuery(token);
  const status = REFUSAL_OF_CODE[errorCode(query.error)] ?? query.data?.status;
  if (!status) return <QueryStatus query={query} rows={2} />;
  if (status !== 'open') return <Refused refusal={status} />;
  return (
    <EmptyState
      icon="people"
      title={t('partners.invited')}
      detail={t('partners.invitedDetail')}
      action={{
        label: t('account.signIn'),
        variant: 'filled',
        onPress: () => void signInPrompt.open(),
        testID: 'sign-in',
      }}
      testID="invite-open"
    />
  );
}

function Acceptance({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const query = useAcceptInviteQuery(token);
  const refusal = REFUSAL_OF_CODE[errorCode(query.error)];
  if (refusal) return <Refused refusal={refusal} />;
  if (!query.data) return <QueryStatus query={query} rows={2} />;
  return (
    <>
      <Notice tone="success" text={t('partners.nowPartners')} testID="now-partners" />
      <PartnerPortrait partner={query.data} />
      <Button
        label={t('partners.seePartners')}
        onPress={() => replaceWith('/partners')}
        testID="see-partners"
      />
    </>
  );
}

function Refused({ refusal }: { refusal: Refusal }): ReactElement {
  const { t } = useTranslation();
  const { icon, advice } = REFUSALS[refusal];
  return (
    <EmptyState
      icon={icon}
      title={t(`partners.refused_${refusal}`)}
      detail={t(advice)}
      action={
        refusal === 'blocked'
          ? { label: t('account.blocked'), onPress: () => goTo('/blocked') }
          : { label: t('partners.seePartners'), onPress: () => replaceWith('/partners') }
      }
      testID={`invite-${refusal}`}
    />
  );
}
