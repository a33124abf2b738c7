import type { RoomSeat } from '@pickleball/core/relay/hostRoom';
import type { InvitedRole } from '@pickleball/core/relay/schema';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { CopyableText } from '@/components/share/CopyableText';
import { CopyButton } from '@/components/share/CopyButton';
import { QrCode } from '@/components/share/QrCode';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import { Countdown } from '@/screens/scoring/board/Countdown';
import { usePublicLink } from '@/slices/configApi';
import { joinAddress } from './useLink';

/** An open invitation: its QR code, its link, its code and the time that the code has left. */
export function Invitation({ role, seat }: { role: InvitedRole; seat: RoomSeat }): ReactElement {
  const { t } = useTranslation();
  const { code, pass, expiresAt } = seat;
  const link = usePublicLink()(joinAddress(role, pass ?? code));
  const [expiredCode, setExpiredCode] = useState<string>();
  const isExpired = expiredCode === code;
  useEffect(() => {
    const timer = setTimeout(() => setExpiredCode(code), expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [code, expiresAt]);

  return (
    <>
      {(pass !== null || !isExpired) && (
        <>
          <QrCode value={link} label={t('relay.qrLabel')} size={180} />
          <CopyableText text={link} testID={`${role}-link`} />
        </>
      )}
      {isExpired && !pass && <Notice text={t('relay.refusal_codeExpired')} testID="code-expired" />}
      {!isExpired && (
        <View style={styles.centred}>
          <AppText variant="caption" muted centered>
            {t('relay.codeHint')}
          </AppText>
          <AppText variant="largeTitle" selectable userText style={styles.code} testID="invite-code">
            {code}
          </AppText>
          <Countdown label={t('relay.validFor')} endsAt={expiresAt} size={13} testID="code-clock" />
          <CopyButton text={code} label={t('relay.copyCode')} testID="copy-code" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', gap: SPACE.xs },
  // Fixed-width letters keep I apart from L.
  code: { letterSpacing: 6, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
