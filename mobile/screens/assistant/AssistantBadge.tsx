import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/hooks/useTheme';
import type { Room } from './useRoom';

/** Shows beside the court whether the assistants are still there. Nothing without one. */
export function AssistantBadge({ room, onPress }: { room: Room; onPress(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const taken = room.seats.filter(({ device }) => device);
  if (taken.length === 0) return null;
  const isHeard = taken.every((seat) => seat.isHeard);
  return (
    <IconButton
      icon={isHeard ? 'link' : 'cloud-offline'}
      color={tints[isHeard ? 'success' : 'warning'].text}
      label={`${t('assistant.title')}: ${t(isHeard ? 'assistant.connected' : 'assistant.away')}`}
      onPress={onPress}
      testID={isHeard ? 'assistant-connected' : 'assistant-away'}
    />
  );
}
