import type { Device } from '@pickleball/core/relay/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { grow, Row } from '@/components/ui/Row';

interface JoinedDeviceProps {
  role: 'assistant' | 'remote';
  title: string;
  side: 0 | 1;
  device: Device;
  isHeard: boolean;
  onRemove(): void;
}

export function JoinedDevice({
  role,
  title,
  side,
  device,
  isHeard,
  onRemove,
}: JoinedDeviceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row testID={`${role}-at-${side}`}>
        <Icon name={isHeard ? 'phone-portrait' : 'cloud-offline'} size={28} />
        <View style={grow}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" muted>
            {t(`relay.device_${device}`)} · {t(isHeard ? 'relay.connected' : 'relay.away')}
          </AppText>
        </View>
        <Button
          variant="danger"
          label={t('relay.remove')}
          onPress={onRemove}
          once
          testID={`remove-${role}-${side}`}
        />
      </Row>
    </Card>
  );
}
