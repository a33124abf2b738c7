import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { grow, Row } from './Row';

interface ConfirmDialogProps {
  title: string;
  detail?: string;
  confirmLabel: string;
  /** For a question to which "Cancel" would read as a yes. */
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Open for as long as it is rendered. */
export function ConfirmDialog({
  title,
  detail,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Overlay transparent label={title} onClose={onCancel}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {Boolean(detail) && <AppText muted>{detail}</AppText>}
          <Row>
            <Button
              variant="outline"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
              style={grow}
              testID="dialog-cancel"
            />
            <Button
              variant={destructive ? 'danger' : 'filled'}
              label={confirmLabel}
              onPress={onConfirm}
              style={grow}
              testID="dialog-confirm"
            />
          </Row>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
    backgroundColor: theme.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    gap: SPACE.m,
    padding: SPACE.xl - 4,
    borderRadius: RADIUS.sheet,
    backgroundColor: theme.card,
  },
}));
