import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useAppDispatch } from '@/hooks/useStore';
import { undoLast } from '@/slices/scoringSlice';

/** Takes back what ended a game or the match. */
export function UndoResultButton({
  matchId,
  style,
}: {
  matchId: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      variant="warning"
      icon="arrow-undo"
      label={t('scoring.undo')}
      onPress={() => dispatch(undoLast(matchId))}
      large
      style={style}
      testID="undo"
      action="undo"
    />
  );
}
