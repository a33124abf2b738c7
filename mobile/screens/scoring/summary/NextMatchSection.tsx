import { playerName, type Match } from '@pickleball/core/scoring/match';
import { nextMatch, winsInRun } from '@pickleball/core/scoring/nextMatch';
import type { PlayerIndex } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { grow, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { teamNames } from '../matchText';

interface NextMatchSectionProps {
  match: Match;
  firstServer: PlayerIndex;
  onChooseServer(player: PlayerIndex): void;
  onNewPartners(): void;
}

/** A tile per player, which shows their games won in this run of matches and makes them the next first server. */
export function NextMatchSection({
  match,
  firstServer,
  onChooseServer,
  onNewPartners,
}: NextMatchSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const paired = nextMatch(match, 'newPartners');
  return (
    <Section title={t('scoring.nextMatch')}>
      <Card>
        <Row wrap style={styles.legend}>
          <AppText variant="label" style={styles.question}>
            {t('scoring.firstServer')}
          </AppText>
          <Row style={styles.legend}>
            <Icon name="trophy" size={13} color={theme.muted} />
            <AppText variant="caption" muted>
              {t('scoring.gamesWonInRun')}
            </AppText>
          </Row>
        </Row>
        <Row role="radiogroup" aria-label={t('scoring.firstServer')} style={styles.tiles}>
          {winsInRun(match).map((wins, player) => {
            const name = playerName(match, player);
            const ink = player === firstServer ? theme.onPrimary : theme.text;
            return (
              <Touchable
                key={player}
                role="radio"
                aria-checked={player === firstServer}
                aria-label={`${name}. ${t('scoring.gamesWonInRun')}: ${wins}`}
                onPress={() => onChooseServer(player)}
                style={[grow, styles.tile, player === firstServer && styles.chosen]}
                testID="next-server"
              >
                <AppText variant="label" userText centered numberOfLines={2} color={ink} style={styles.name}>
                  {name}
                </AppText>
                <Row style={styles.legend}>
                  <Icon name="trophy" size={13} color={ink} />
                  <AppText variant="heading" color={ink} testID="run-wins">
                    {wins}
                  </AppText>
                </Row>
              </Touchable>
            );
          })}
        </Row>
        {match.setup.type === 'doubles' && (
          <MenuRow
            icon="shuffle"
            title={t('scoring.newPartners')}
            detail={`${teamNames(paired, 0)} – ${teamNames(paired, 1)}`}
            trailing={<Icon name="play" color={theme.primary} />}
            onPress={onNewPartners}
            testID="new-partners"
          />
        )}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  legend: { gap: SPACE.xs },
  question: { flexGrow: 1 },
  tiles: { alignItems: 'stretch', gap: 6 },
  tile: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 6,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    backgroundColor: theme.field,
  },
  chosen: { backgroundColor: theme.primary },
  name: { maxWidth: '100%' },
}));
