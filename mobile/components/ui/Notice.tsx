import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { grow, Row } from './Row';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  warning: 'warning',
  error: 'alert-circle',
  success: 'checkmark-circle',
};

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

/** A banner in the flow of a page. */
export function Notice({ text, tone = 'warning', icon = ICONS[tone], testID }: NoticeProps): ReactElement {
  const tint = useTheme().tints[tone];
  return (
    <Row role="alert" style={[styles.notice, { backgroundColor: tint.fill, borderColor: tint.border }]}>
      <Icon name={icon} color={tint.text} />
      <AppText variant="label" color={tint.text} style={grow} testID={testID}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.m, borderRadius: RADIUS.control, borderWidth: 1, overflow: 'hidden' },
});
