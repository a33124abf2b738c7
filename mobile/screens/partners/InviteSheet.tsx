import dayjs from 'dayjs';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatus } from '@/components/network/QueryStatus';
import { QrCode } from '@/components/share/QrCode';
import { reportShare } from '@/components/share/reportShare';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/hooks/useAccount';
import { useInvitePollingInterval } from '@/hooks/usePartners';
import { useAppDispatch } from '@/hooks/useStore';
import { INVITE_LIMITS } from '@pickleball/core/partners/schema';
import { getRandomBytes } from 'expo-crypto';
import { shareText } from '@/lib/share';
import { partnersApi, useInviteLinkQuery, useInviteStatusQuery } from '@/slices/partnersApi';
import { CopyableText } from '@/components/share/CopyableText';

/** No hyphen or underscore, which chat apps drop from the end of a link or read as formatting. */
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

function newInviteToken(): string {
  return Array.from(
    getRandomBytes(INVITE_LIMITS.tokenLength),
    (byte) => ALPHABET[byte % ALPHABET.length],
  ).join('');
}

export function InviteSheet({ onClose }: { onClose(): void }): ReactElement | null {
  const { t } = useTranslation();
  const [token, setToken] = useState(newInviteToken);
  const pollingInterval = useInvitePollingInterval();
  // It would cover the sign-in screen, and comes back after it.
  if (useAccount().isExpired) return null;
  return (
    <Sheet title={t('partners.invite')} onClose={onClose} testID="invite-sheet">
      <Invite key={token} token={token} pollingInterval={pollingInterval} />
      <Button
        variant="text"
        icon="refresh"
        label={t('partners.inviteAnother')}
        onPress={() => setToken(newInviteToken())}
        testID="new-invite"
      />
    </Sheet>
  );
}

function Invite({ token, pollingInterval }: { token: string; pollingInterval: number }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useInviteLinkQuery(token);
  const link = query.data;
  // Someone who scans the code is standing right there, and both want to see that it worked.
  const isUsed = useInviteStatusQuery(token, { skip: !link, pollingInterval }).data?.status === 'used';
  // The lists behind the sheet change when the invite is made, and again when it is used.
  useEffect(() => {
    if (link) dispatch(partnersApi.util.invalidateTags(['Partners']));
  }, [link, isUsed, dispatch]);

  const share = (url: string): void =>
    void reportShare(shareText({ text: t('partners.shareMessage', { url }), fileName: 'invite' }));

  if (isUsed)
    return <EmptyState icon="checkmark" title={t('partners.inviteAccepted')} testID="invite-accepted" />;
  if (!link) return <QueryStatus query={query} feature="partners" />;
  return (
    <>
      <QrCode value={link.url} label={t('partners.qrLabel')} />
      <AppText variant="caption" muted centered>
        {t('partners.inviteTerms', { date: dayjs(link.expiresAt).format('lll') })}
      </AppText>
      <CopyableText text={link.url} testID="invite-link" />
      <Button
        icon="share-outline"
        label={t('common.share')}
        onPress={() => share(link.url)}
        testID="share-invite"
      />
    </>
  );
}
