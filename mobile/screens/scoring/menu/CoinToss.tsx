import { other } from '@pickleball/core/scoring/teams';
import type { Team } from '@pickleball/core/scoring/types';
import { getRandomBytes } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { teamNames, type Lineup } from '../matchText';

const CHOICES = ['serve', 'receive', 'end'] as const;
type Choice = (typeof CHOICES)[number];

interface CoinTossProps {
  match: Lineup;
  servingTeam: Team;
  onServe(team: Team): void;
}

/** The winner serves unless they choose to receive, or to pick an end. */
export function CoinToss({ match, servingTeam, onServe }: CoinTossProps): ReactElement {
  const { t } = useTranslation();
  const [toss, setToss] = useState<{ winner: Team; picksEnd: boolean }>();

  function choose(winner: Team, choice: Choice): void {
    setToss({ winner, picksEnd: choice === 'end' });
    if (choice !== 'end') onServe(choice === 'serve' ? winner : other(winner));
  }

  if (!toss) {
    const flip = (): void => choose(getRandomBytes(1)[0]! < 128 ? 0 : 1, 'serve');
    return (
      <Button variant="soft" icon="disc" label={t('scoring.coinToss')} onPress={flip} testID="coin-toss" />
    );
  }
  const { winner, picksEnd } = toss;
  return (
    <>
      <Notice
        tone="info"
        icon="disc"
        text={t('scoring.tossWinner', { names: teamNames(match, winner) })}
        testID="toss-result"
      />
      <Segmented<Choice>
        label={t('scoring.tossChoice')}
        options={CHOICES.map((value) => ({
          value,
          label: t(`scoring.toss_${value}`),
          testID: `toss-${value}`,
        }))}
        value={picksEnd ? 'end' : winner === servingTeam ? 'serve' : 'receive'}
        onChange={(choice) => choose(winner, choice)}
      />
      {picksEnd && <AppText muted>{t('scoring.tossEndDetail')}</AppText>}
    </>
  );
}
