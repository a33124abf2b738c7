import { parseCode, parsePass } from '@pickleball/core/relay/code';
import { lazy, Suspense, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { UnopenedRecord } from '@/components/replica/UnopenedRecord';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useStoredValue } from '@/hooks/useStoredValue';
import { replaceWith } from '@/lib/navigation';
import { joinAddress, REMOTE_LINK, type Unlinked } from './useLink';

const QrScanner = lazy(() => import('./QrScanner'));

interface JoinScreenProps {
  linkedCode: string | undefined;
  stage: Unlinked;
  onJoin(code: string): void;
}

const readCode = (text: string): string | null => parseCode(text) ?? parsePass(text);

/** Takes a code of any kind: a remote's, a display's or an assistant's. */
export function JoinScreen(props: JoinScreenProps): ReactElement {
  return props.stage.name === 'loading' ? <UnopenedRecord status={undefined} /> : <JoinForm {...props} />;
}

function JoinForm({ linkedCode = '', stage, onJoin }: JoinScreenProps): ReactElement {
  const { t } = useTranslation();
  const remoteLink = useStoredValue(REMOTE_LINK).value;
  const refusal = stage.name === 'unlinked' ? stage.refusal : undefined;
  const firstText = parsePass(linkedCode) ? '' : linkedCode;
  const [text, setText] = useState(firstText);
  const [isMalformed, setMalformed] = useState(linkedCode !== '' && !readCode(linkedCode));
  const [camera, setCamera] = useState<'off' | 'on' | 'sawOtherCode' | 'unavailable'>('off');
  const onCameraUnavailable = useCallback(() => setCamera('unavailable'), []);

  function submit(): void {
    const code = readCode(text);
    setMalformed(!code);
    if (code) onJoin(code);
  }

  function onScan(scanned: string): void {
    const code = readCode(scanned);
    setCamera(code ? 'off' : 'sawOtherCode');
    if (!code) return;
    setMalformed(false);
    onJoin(code);
  }

  return (
    <Screen
      title={t('scoring.joinMatch')}
      testID="assistant-join"
      footer={
        <Button
          label={t('relay.join')}
          onPress={submit}
          busy={stage.name === 'joining'}
          large
          style={grow}
          testID="join"
        />
      }
    >
      <OfflineBanner />
      <AppText muted>{t('relay.joinDetail')}</AppText>
      <TextField
        label={t('relay.code')}
        defaultValue={firstText}
        onChangeText={setText}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="join"
        error={isMalformed ? t('relay.refusal_invalid') : refusal && t(`relay.refusal_${refusal}`)}
        testID="assist-code"
      />
      {camera === 'off' && (
        <Button
          variant="soft"
          icon="scan"
          label={t('relay.scan')}
          onPress={() => setCamera('on')}
          testID="scan"
        />
      )}
      {(camera === 'on' || camera === 'sawOtherCode') && (
        <Suspense>
          <QrScanner onScan={onScan} onUnavailable={onCameraUnavailable} />
        </Suspense>
      )}
      {camera === 'sawOtherCode' && <Notice text={t('relay.otherQrCode')} />}
      {camera === 'unavailable' && <Notice tone="info" text={t('relay.noCamera')} testID="no-camera" />}
      {remoteLink && (
        <MenuRow
          icon="phone-portrait"
          title={t('relay.remote')}
          detail={t('relay.returnToRemote')}
          onPress={() => replaceWith(joinAddress('remote', remoteLink.code))}
          testID="resume-remote"
        />
      )}
    </Screen>
  );
}
