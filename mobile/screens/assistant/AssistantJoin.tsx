import { parseCode } from '@pickleball/core/assistant/code';
import type { Refusal } from '@pickleball/core/assistant/schema';
import { lazy, Suspense, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';

const QrScanner = lazy(() => import('./QrScanner'));

export function AssistantJoin({
  linkedCode = '',
  isJoining,
  refusal,
  onJoin,
}: {
  linkedCode: string | undefined;
  isJoining: boolean;
  refusal: Refusal | undefined;
  onJoin(code: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(linkedCode);
  const [isMalformed, setMalformed] = useState(linkedCode !== '' && !parseCode(linkedCode));
  const [camera, setCamera] = useState<'off' | 'on' | 'sawOtherCode' | 'unavailable'>('off');
  const onCameraUnavailable = useCallback(() => setCamera('unavailable'), []);

  function submit(): void {
    const code = parseCode(text);
    setMalformed(!code);
    if (code) onJoin(code);
  }

  function onScan(scanned: string): void {
    const code = parseCode(scanned);
    setCamera(code ? 'off' : 'sawOtherCode');
    if (!code) return;
    setMalformed(false);
    onJoin(code);
  }

  return (
    <Screen
      title={t('assistant.joinTitle')}
      testID="assistant-join"
      footer={
        <Button
          label={t('assistant.join')}
          onPress={submit}
          busy={isJoining}
          large
          style={grow}
          testID="join"
        />
      }
    >
      <OfflineBanner />
      <AppText muted>{t('assistant.joinDetail')}</AppText>
      <TextField
        label={t('assistant.code')}
        defaultValue={linkedCode}
        onChangeText={setText}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="join"
        error={isMalformed ? t('assistant.refusal_invalid') : refusal && t(`assistant.refusal_${refusal}`)}
        testID="assist-code"
      />
      {camera === 'off' && (
        <Button
          variant="soft"
          icon="scan"
          label={t('assistant.scan')}
          onPress={() => setCamera('on')}
          testID="scan"
        />
      )}
      {(camera === 'on' || camera === 'sawOtherCode') && (
        <Suspense>
          <QrScanner onScan={onScan} onUnavailable={onCameraUnavailable} />
        </Suspense>
      )}
      {camera === 'sawOtherCode' && <Notice text={t('assistant.otherQrCode')} />}
      {camera === 'unavailable' && <Notice tone="info" text={t('assistant.noCamera')} testID="no-camera" />}
    </Screen>
  );
}
