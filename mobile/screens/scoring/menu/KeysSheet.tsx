import { KEY_ROLES, keysOf, learnKey, type KeyRole } from '@pickleball/core/scoring/remoteKeys';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useKeys } from '@/lib/keys';
import { preferencesChanged } from '@/slices/preferencesSlice';
import { teamNames, teamTitle } from '../matchText';
import type { MatchSheetProps } from './MatchSheets';

const ARROWS: Partial<Record<string, string>> = {
  ArrowLeft: '←',
  ArrowUp: '↑',
  ArrowRight: '→',
  ArrowDown: '↓',
};

/** As printed on the key: `PageUp` is Page Up, and `KeyB` is B. */
function keyCap(key: string): string {
  return ARROWS[key] ?? key.replace(/^(Key|Digit|Audio)/, '').replace(/([a-z])([A-Z])/g, '$1 $2');
}

/** Learns a remote's buttons by having them pressed. */
export function KeysSheet({ match, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { learnedKeys, touchLocked } = useAppSelector(({ preferences }) => preferences);
  const [learning, setLearning] = useState<KeyRole | null>(null);
  useKeys(
    learning !== null,
    ({ name, isDown }) => {
      if (!learning || !isDown) return false;
      dispatch(preferencesChanged({ learnedKeys: learnKey(learnedKeys, learning, name) }));
      setLearning(null);
      return true;
    },
    { inDialog: true },
  );
  const rows: Record<KeyRole, { icon: IconName; title: string; detail?: string }> = {
    teamA: { icon: 'pickleball', title: teamTitle(0), detail: teamNames(match, 0) },
    teamB: { icon: 'pickleball-outline', title: teamTitle(1), detail: teamNames(match, 1) },
    undo: { icon: 'arrow-undo', title: t('scoring.undo') },
    oneButton: { icon: 'radio-button-on', title: t('scoring.oneButton'), detail: t('scoring.oneButtonHelp') },
  };
  return (
    <Sheet title={t('scoring.keys')} onClose={onClose} testID="keys-sheet">
      <AppText muted>{t('scoring.keysHelp')}</AppText>
      {KEY_ROLES.map((role) => (
        <MenuRow
          key={role}
          {...rows[role]}
          {...(role === learning && { detail: t('scoring.pressButton') })}
          onPress={() => setLearning(role)}
          trailing={
            <Badge
              tone={role === learning ? 'warning' : 'neutral'}
              label={
                role === learning
                  ? '…'
                  : keysOf(learnedKeys, role).map(keyCap).join(' ') || t('scoring.noButton')
              }
              testID={`keys-${role}`}
            />
          }
          testID={`learn-${role}`}
        />
      ))}
      <MenuRow
        icon="lock-closed"
        title={t('scoring.lockTouch')}
        detail={t('scoring.lockTouchDetail')}
        on={touchLocked}
        onPress={() => {
          dispatch(preferencesChanged({ touchLocked: !touchLocked }));
          onClose();
        }}
        testID="lock-touch"
      />
      <Button
        variant="text"
        label={t('scoring.resetKeys')}
        disabled={Object.keys(learnedKeys).length === 0}
        onPress={() => dispatch(preferencesChanged({ learnedKeys: {} }))}
        testID="reset-keys"
      />
    </Sheet>
  );
}
