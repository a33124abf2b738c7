import type { Remark } from '@pickleball/core/replays/commentary';
import type { ReplayRally } from '@pickleball/core/replays/rallies';
import { playerName } from '@pickleball/core/scoring/match';
import { other } from '@pickleball/core/scoring/teams';
import { t } from 'i18next';
import { serveText, teamNames, type Lineup } from '@/screens/scoring/matchText';

export function remarkText(
  match: Lineup,
  { before, after, next, event }: ReplayRally,
  remark: Remark,
): string {
  switch (remark.kind) {
    case 'corrected':
      return t('scoring.outcome_correction');
    case 'endsSwitched':
    case 'gamePoint':
    case 'matchPoint':
      return t(`scoring.${remark.kind}`);
    case 'call':
      return `${before.call} · ${serveText(match, before)}`;
    case 'dinks':
      return t('replays.say_dinks', { count: remark.count });
    case 'outcome': {
      const outcome = after.lastOutcome ?? 'point';
      const said = t(`scoring.outcome_${outcome}`);
      const isLostServe = outcome === 'secondServer' || outcome === 'sideOut';
      return isLostServe ? said : `${said} · ${teamNames(match, event.winnerTeam)}`;
    }
    case 'earlyEnd':
      return next.winner === null
        ? t('scoring.abandoned')
        : t('scoring.retires', { names: teamNames(match, other(next.winner)) });
    default:
      return t(`replays.say_${remark.kind}`, { name: playerName(match, remark.player) });
  }
}
