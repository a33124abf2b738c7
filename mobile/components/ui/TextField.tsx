import { useContext, type ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { TextInputContext } from './TextInputContext';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

/**
 * Uncontrolled, because rewriting text as it is typed breaks Japanese, Chinese and Korean input on iOS.
 * Validate on submit, and change `key` to set new text.
 */
export interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  label: string;
  hideLabel?: boolean;
  error?: string;
}

export function TextField({ label, hideLabel, error, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const Input = useContext(TextInputContext);
  return (
    <View style={styles.field}>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      {/* eslint-disable-next-line react-hooks/static-components -- one of two fixed components */}
      <Input
        {...props}
        aria-label={label}
        placeholderTextColor={theme.muted}
        style={[styles.input, props.multiline && styles.multiline, Boolean(error) && styles.invalid]}
      />
      <FieldError text={error} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  field: { gap: SPACE.xs },
  // Safari zooms the page into any field set smaller than 16.
  input: {
    minHeight: 48,
    paddingHorizontal: SPACE.m,
    fontSize: 16,
    color: theme.text,
    backgroundColor: theme.field,
    borderColor: theme.border,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  multiline: { minHeight: 112, paddingVertical: SPACE.m, textAlignVertical: 'top' },
  invalid: { borderColor: theme.danger },
}));
