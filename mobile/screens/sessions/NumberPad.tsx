import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['erase', '0', 'otherTeam'],
] as const;
const ICONS = { erase: 'backspace-outline', otherTeam: 'swap-vertical' } as const;

export type PadKey = (typeof ROWS)[number][number];

export function NumberPad({ onPress }: { onPress(key: PadKey): void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.pad}>
      {ROWS.map((keys, row) => (
        <Row key={row}>
          {keys.map((key) => {
            const isAction = key === 'erase' || key === 'otherTeam';
            return (
              <Touchable
                key={key}
                aria-label={isAction ? t(`sessions.${key}`) : key}
                onPress={() => onPress(key)}
                style={styles.key}
                testID={`pad-${key}`}
              >
                {isAction ? <Icon name={ICONS[key]} size={24} /> : <AppText variant="title">{key}</AppText>}
              </Touchable>
            );
          })}
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  pad: { gap: SPACE.s },
  key: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.field,
  },
}));
