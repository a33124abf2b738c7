import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { grow, Row } from '@/components/ui/Row';

/** A link or an id in full, so that it can be selected where the clipboard is refused. */
export function CopyableText({ text, testID }: { text: string; testID: string }): ReactElement {
  const { t } = useTranslation();
  const [wasCopied, setCopied] = useState<boolean>();
  return (
    <Card>
      <Row>
        <AppText variant="caption" selectable userText style={grow} testID={testID}>
          {text}
        </AppText>
        <Button
          variant="soft"
          icon={wasCopied ? 'checkmark' : 'copy-outline'}
          label={t(wasCopied ? 'common.copied' : 'common.copy')}
          onPress={() => void setStringAsync(text).then(setCopied, () => setCopied(false))}
          testID={`copy-${testID}`}
        />
      </Row>
      {wasCopied === false && <Notice text={t('partners.copyFailed')} />}
    </Card>
  );
}
