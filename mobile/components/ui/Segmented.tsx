import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { FieldLabel } from './FieldLabel';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  testID?: string;
}

interface SegmentedProps<Value> {
  /** Shown above the choices unless `hideLabel` is set, and always read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  hideLabel?: boolean;
  userText?: boolean;
  /** One choice above another, so that several sets fit side by side. */
  stacked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  hideLabel,
  userText,
  stacked,
  style,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      <View role="radiogroup" aria-label={label} style={[styles.track, stacked && styles.stack]}>
        {options.map((option, index) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={selected}
              testID={option.testID}
              onPress={() => onChange(option.value)}
              style={[styles.segment, stacked ? styles.stacked : styles.abreast, selected && styles.selected]}
            >
              <AppText
                variant={stacked || options.length > 2 ? 'label' : 'strong'}
                centered
                numberOfLines={2}
                userText={userText}
                color={selected ? theme.onPrimary : theme.text}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  field: { gap: SPACE.xs },
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: 26,
    backgroundColor: theme.field,
    borderWidth: 1,
    borderColor: theme.border,
  },
  segment: {
    minHeight: MIN_TOUCH,
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
  },
  abreast: { flex: 1, minWidth: 0, borderRadius: 22 },
  stack: { flexDirection: 'column', borderRadius: RADIUS.card },
  stacked: { paddingHorizontal: SPACE.xs, borderRadius: RADIUS.control },
  selected: { backgroundColor: theme.primary },
  label: { maxWidth: '100%' },
}));
