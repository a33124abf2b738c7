import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Countdown } from '@/screens/scoring/board/Countdown';
import { CopyButton } from '@/components/share/CopyButton';
import { QrCode } from '@/components/share/QrCode';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import type { RoomSeat } from '@/slices/assistantActions';
import { usePublicLink } from '@/slices/configApi';

/** An open invitation: its QR code, its code and the time it has left. */
export function Invitation({ seat: { code, expiresAt } }: { seat: RoomSeat }): ReactElement {
  const { t } = useTranslation();
  const publicLink = usePublicLink();
  const [isExpired, setExpired] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setExpired(true), expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [expiresAt]);

  if (isExpired) return <Notice text={t('assistant.refusal_codeExpired')} testID="code-expired" />;
  return (
    <>
      <View style={styles.centred}>
        <QrCode value={publicLink(`/assist?code=${code}`)} label={t('assistant.qrLabel')} size={200} />
        <AppText variant="largeTitle" selectable userText style={styles.code} testID="invite-code">
          {code}
        </AppText>
        <Countdown label={t('assistant.validFor')} endsAt={expiresAt} size={13} testID="code-clock" />
      </View>
      <CopyButton text={code} label={t('assistant.copyCode')} testID="copy-code" />
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', gap: SPACE.xs },
  // Fixed-width letters keep I apart from L.
  code: { letterSpacing: 6, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
