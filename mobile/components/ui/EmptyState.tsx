import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  action?: ButtonProps;
  testID?: string;
}

/** Stands where content would: for nothing yet, for an error, or for no connection. */
export function EmptyState({ icon, title, detail, action, testID }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.state} testID={testID}>
      <View style={styles.circle}>
        <Icon name={icon} size={44} color={theme.tints.info.text} />
      </View>
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText muted centered>
          {detail}
        </AppText>
      )}
      {action && <Button variant="soft" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.s, padding: SPACE.xl },
  circle: {
    width: 96,
    height: 96,
    borderRadius: 48,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.s,
    backgroundColor: theme.tints.info.fill,
  },
  action: { marginTop: SPACE.s, paddingHorizontal: SPACE.xl },
}));
