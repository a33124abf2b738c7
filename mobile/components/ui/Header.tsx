import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Address } from '@/app/routes';
import { CONTENT_WIDTH, MIN_TOUCH, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { goBack } from '@/lib/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { grow, Row } from './Row';

export interface HeaderProps {
  title: string;
  titleIsUserText?: boolean;
  /** A tab has a large title and no way back. */
  tab?: boolean;
  /** Where Back leads when the screen was opened from a link. */
  backTo?: Address;
  actions?: ReactNode;
}

export function Header({ title, titleIsUserText, tab, backTo, actions }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        !tab && styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Row style={[styles.content, tab && styles.tabContent]}>
        {!tab && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            testID="back"
            onPress={() => goBack(backTo)}
          />
        )}
        <AppText
          variant={tab ? 'largeTitle' : 'heading'}
          role="heading"
          centered={!tab}
          userText={titleIsUserText}
          numberOfLines={1}
          style={grow}
        >
          {title}
        </AppText>
        <View style={styles.actions}>{actions}</View>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { backgroundColor: theme.surface, borderBottomWidth: 1, borderColor: theme.border },
  content: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    minHeight: 52,
    paddingHorizontal: SPACE.xs,
  },
  tabContent: { paddingLeft: SPACE.l, paddingRight: SPACE.s, paddingTop: SPACE.m },
  actions: { minWidth: MIN_TOUCH, flexDirection: 'row', justifyContent: 'flex-end' },
}));
