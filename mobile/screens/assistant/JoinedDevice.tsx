import type { End } from '@pickleball/core/analysis/court';
import type { Device } from '@pickleball/core/assistant/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { grow, Row } from '@/components/ui/Row';

export function JoinedDevice({
  side,
  device,
  isHeard,
  onRemove,
}: {
  side: End;
  device: Device;
  isHeard: boolean;
  onRemove(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row testID={`assistant-at-${side}`}>
        <Icon name={isHeard ? 'phone-portrait' : 'cloud-offline'} size={28} />
        <View style={grow}>
          <AppText variant="strong">{t(`assistant.end${side}`)}</AppText>
          <AppText variant="caption" muted>
            {t(`assistant.device_${device}`)} · {t(isHeard ? 'assistant.connected' : 'assistant.away')}
          </AppText>
        </View>
        <Button
          variant="danger"
          label={t('assistant.remove')}
          onPress={onRemove}
          testID={`remove-assistant-${side}`}
        />
      </Row>
    </Card>
  );
}
