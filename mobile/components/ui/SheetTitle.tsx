import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { grow, Row } from './Row';

/** A sheet is open for as long as it is rendered. */
export interface SheetProps {
  title: string;
  titleIsUserText?: boolean;
  onClose(): void;
  children: ReactNode;
  testID?: string;
}

/** A venue's name is shown whole, so a long one takes smaller type. */
const LONG_TITLE = 40;

export function SheetTitle({ title, titleIsUserText, onClose }: Omit<SheetProps, 'children'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <AppText
        variant={title.length > LONG_TITLE ? 'strong' : 'title'}
        role="heading"
        userText={titleIsUserText}
        style={grow}
      >
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} testID="close-sheet" />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -SPACE.s } });
