import type { RoomSeat } from '@pickleball/core/relay/hostRoom';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH } from '@/constants/theme';

/** Names the half that an assistant has, and shows whether it is being heard. */
export function AssistantBadge({
  seat: { side, isHeard },
  onPress,
}: {
  seat: RoomSeat;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const end = t(`assistant.end${side}`);
  return (
    <Touchable
      aria-label={`${t('assistant.title')}, ${end}: ${t(isHeard ? 'relay.connected' : 'relay.away')}`}
      onPress={onPress}
      style={styles.target}
      testID={isHeard ? 'assistant-connected' : 'assistant-away'}
    >
      <Badge label={end} icon={isHeard ? 'link' : 'cloud-offline'} tone={isHeard ? 'success' : 'warning'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: MIN_TOUCH, justifyContent: 'center' } });
