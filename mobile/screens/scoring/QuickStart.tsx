import { quickMatch } from '@pickleball/core/scoring/nextMatch';
import { scoreMatch } from '@pickleball/core/scoring/scoreMatch';
import type { Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { grow, Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, THEMES } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { goTo } from '@/lib/navigation';
import { startMatch } from '@/slices/scoringSlice';
import { Numerals } from './board/Numerals';
import { formatText, teamTitle } from './matchText';

/** It is navy in every theme, as the app's icon is. */
const theme = THEMES.dark;
const navy = theme.tints.info;

/** A small board at 0-0, which starts a match in the last format with one tap. */
export function QuickStart(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lastSetup = useAppSelector(({ preferences }) => preferences.lastSetup);
  const match = quickMatch(lastSetup);
  const format = formatText(match.setup);
  const panel = (team: Team): ReactElement => (
    <View style={[grow, styles.panel]}>
      <AppText
        variant="label"
        centered
        color={theme.teams[team].onColor}
        style={[styles.band, { backgroundColor: theme.teams[team].color }]}
      >
        {teamTitle(team)}
      </AppText>
      <Numerals text="0" width={64} height={88} reserveDigits={1} color={theme.court.line} />
    </View>
  );
  return (
    <Touchable
      onPress={() => goTo(`/match/${dispatch(startMatch(match))}`)}
      once
      style={styles.card}
      testID="quick-start"
    >
      <Row>
        <Icon name="pickleball" size={24} color={theme.court.ball} />
        <AppText variant="heading" color={theme.text} style={grow}>
          {t('common.appName')}
        </AppText>
      </Row>
      <Row aria-hidden>
        {panel(0)}
        <Numerals
          text={scoreMatch(match.setup, []).call}
          width={76}
          height={34}
          reserveDigits={5}
          color={theme.court.ball}
        />
        {panel(1)}
      </Row>
      <Row>
        <View style={grow}>
          <AppText variant="title" color={theme.text}>
            {t('scoring.quickStart')}
          </AppText>
          <AppText variant="caption" color={navy.text}>
            {format}
          </AppText>
        </View>
        <View style={styles.play}>
          <Icon name="play" size={24} color={navy.fill} />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.m,
    padding: SPACE.l,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: navy.border,
    backgroundColor: navy.fill,
  },
  panel: {
    alignItems: 'center',
    gap: SPACE.s,
    paddingBottom: SPACE.s,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: navy.border,
  },
  band: { alignSelf: 'stretch' },
  play: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.court.ball,
  },
});
