import { roundCapacity } from '@pickleball/core/pairing/capacity';
import type { RosterEntry } from '@pickleball/core/pairing/types';
import { sessionFormatSchema } from '@pickleball/core/schemas/session';
import { completePairs } from '@pickleball/core/sessions/assignPairs';
import { planSession, type SessionSetup } from '@pickleball/core/sessions/planSession';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormatChoices } from '@/components/match/FormatChoices';
import { AddPlayers } from '@/components/sessions/AddPlayers';
import { CourtCount } from '@/components/sessions/CourtCount';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { PairAssignment } from '@/components/sessions/PairAssignment';
import { RosterChips } from '@/components/sessions/RosterChips';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { SPACE } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { newId } from '@/lib/ids';
import { sessions } from '@/slices/sessionsSlice';

const SEED_RANGE = 2 ** 31;

export function SessionSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { target, scoring } = useAppSelector(({ preferences }) => preferences.lastSetup);
  const [setup, setSetup] = useState<SessionSetup>({
    format: 'rotating',
    courts: 2,
    mixGroups: false,
    target,
    scoring,
    roster: [],
  });
  const [hasDraft, setHasDraft] = useState(false);
  const hasStarted = useRef(false);
  const { roster, format, courts, mixGroups } = setup;
  const { courtsUsed, restingCount, canMixGroups } = roundCapacity(setup);
  const change = (changes: Partial<SessionSetup>): void =>
    setSetup((current) => ({ ...current, ...changes }));
  const changeRoster = (players: RosterEntry[]): void => change({ roster: completePairs(players) });

  function start(): void {
    if (hasStarted.current) return;
    hasStarted.current = true;
    const session = planSession(setup, Math.floor(Math.random() * SEED_RANGE));
    router.replace(`/session/${dispatch(sessions.create(session))}`);
  }

  return (
    <Screen
      title={t('sessions.newSession')}
      backTo="/sessions"
      footer={
        <View style={[grow, { gap: SPACE.xs }]}>
          <AppText
            variant="label"
            centered
            aria-live="polite"
            testID={courtsUsed > 0 ? 'resting-count' : 'not-enough-players'}
          >
            {courtsUsed > 0 ? t('sessions.resting', { number: restingCount }) : t('sessions.notEnough')}
          </AppText>
          <Button
            label={t('sessions.start')}
            icon="play"
            onPress={start}
            disabled={courtsUsed === 0}
            large
            testID="start-session"
          />
        </View>
      }
    >
      <Section title={t('sessions.players', { number: roster.length })}>
        <AddPlayers
          onDraftChange={setHasDraft}
          existing={roster.map(({ name }) => name)}
          onAdd={(names) =>
            changeRoster([...roster, ...names.map((name) => ({ id: newId(), name, active: true }))])
          }
        />
        <RosterChips
          roster={roster}
          onRemove={(removed) => changeRoster(roster.filter(({ id }) => id !== removed))}
        />
      </Section>
      <CourtCount value={courts} onChange={(value) => change({ courts: value })} />
      {courtsUsed > 0 && courtsUsed < courts && (
        <Notice
          tone="info"
          text={t('sessions.courtsUsed', { used: courtsUsed, courts })}
          testID="courts-used"
        />
      )}
      <Segmented
        label={t('sessions.format')}
        value={format}
        onChange={(value) => change({ format: value })}
        options={sessionFormatSchema.options.map((value) => ({
          value,
          label: t(`sessions.format_${value}`),
          testID: `format-${value}`,
        }))}
      />
      {format === 'fixed' && roster.length > 0 && <PairAssignment roster={roster} onChange={changeRoster} />}
      {canMixGroups && (
        <MenuRow
          icon="shuffle"
          title={t('sessions.mixGroups')}
          detail={t('sessions.mixGroupsDetail')}
          on={mixGroups}
          onPress={() => change({ mixGroups: !mixGroups })}
          testID="mix-groups"
        />
      )}
      <FormatChoices format={setup} onChange={change} />
      <DiscardGuard hasEntries={roster.length > 0 || hasDraft} />
    </Screen>
  );
}
