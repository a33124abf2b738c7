import type { RosterEntry } from '@pickleball/core/pairing/types';
import { displayNames } from '@pickleball/core/sessions/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface RosterChipsProps {
  roster: RosterEntry[];
  onRemove(id: string): void;
}

export function RosterChips({ roster, onRemove }: RosterChipsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const names = displayNames(roster);
  return (
    <Row wrap>
      {roster.map(({ id }) => (
        <Row key={id} style={styles.chip}>
          <AppText variant="label" userText numberOfLines={1} style={styles.name} testID="attendee">
            {names[id]}
          </AppText>
          <IconButton
            icon="close"
            label={t('sessions.removeNamed', { name: names[id]! })}
            onPress={() => onRemove(id)}
            testID="remove-attendee"
          />
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  chip: {
    maxWidth: '100%',
    gap: 0,
    paddingLeft: SPACE.l,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.tints.info.fill,
  },
  name: { flexShrink: 1 },
}));
