import { roundCapacity } from '@pickleball/core/pairing/capacity';
import type { RosterEntry } from '@pickleball/core/pairing/types';
import { attendingRoster } from '@pickleball/core/plans/plan';
import { sessionFormatSchema } from '@pickleball/core/sessions/schema';
import { completePairs } from '@pickleball/core/sessions/assignPairs';
import { planSession, type SessionSetup } from '@pickleball/core/sessions/planSession';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { replaceWith } from '@/lib/navigation';
import { FormatChoices } from '@/screens/scoring/setup/FormatChoices';
import { QueryStatus } from '@/components/network/QueryStatus';
import { FromPlan } from '@/screens/plans/FromPlan';
import { AddPlayers } from './AddPlayers';
import { CourtCount } from './CourtCount';
import { MixGroups } from './MixGroups';
import { PairAssignment } from './PairAssignment';
import { RosterChips } from './RosterChips';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { usePlan } from '@/screens/plans/usePlans';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { newId } from '@/lib/ids';
import { sessions } from '@/slices/sessionsSlice';

const SEED_RANGE = 2 ** 31;

type Choices = Omit<SessionSetup, 'roster' | 'planId'>;

export function SessionSetupScreen({ planId: initialPlanId }: { planId?: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { target, scoring } = useAppSelector(({ preferences }) => preferences.lastSetup);
  const [choices, setChoices] = useState<Choices>({
    format: 'rotating',
    courts: 2,
    mixGroups: false,
    target,
    scoring,
  });
  const { isSignedIn } = useAccount();
  const [planId, setPlanId] = useState(initialPlanId);
  const planQuery = usePlan(planId);
  const plan = planQuery.data;
  // The roster follows the plan's answers until it is changed by hand.
  const [changedRoster, setChangedRoster] = useState<RosterEntry[]>();
  const roster = changedRoster ?? completePairs(plan ? attendingRoster(plan) : []);
  const hasEntries = Boolean(changedRoster?.length);
  const setup: SessionSetup = { ...choices, roster, planId: plan?.id };
  const [hasDraft, setHasDraft] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const hasStarted = useRef(false);
  const { format, courts, mixGroups } = choices;
  const { courtsUsed, restingCount, canMixGroups } = roundCapacity(setup);
  const change = (changes: Partial<Choices>): void => setChoices((current) => ({ ...current, ...changes }));
  const changeRoster = (players: RosterEntry[]): void => setChangedRoster(completePairs(players));

  function start(): void {
    if (hasStarted.current) return;
    hasStarted.current = true;
    setAsking(false);
    const session = planSession(setup, Math.floor(Math.random() * SEED_RANGE));
    replaceWith(`/session/${dispatch(sessions.create(session))}`);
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
            {courtsUsed > 0 ? t('sessions.restingCount', { number: restingCount }) : t('sessions.notEnough')}
          </AppText>
          <Button
            label={t('sessions.start')}
            icon="play"
            onPress={hasDraft ? () => setAsking(true) : start}
            disabled={courtsUsed === 0}
            large
            testID="start-session"
          />
        </View>
      }
    >
      {planId !== undefined && isSignedIn && <QueryStatus query={planQuery} feature="plans" rows={1} />}
      <FromPlan
        plan={plan}
        hasEntries={hasEntries}
        onPick={(id) => {
          setPlanId(id);
          setChangedRoster(undefined);
        }}
      />
      <AddPlayers
        onDraftChange={setHasDraft}
        roster={roster}
        onAdd={(names, userId) =>
          changeRoster([...roster, ...names.map((name) => ({ id: newId(), name, userId, active: true }))])
        }
      />
      <Section title={t('sessions.playerCount', { number: roster.length })}>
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
      {canMixGroups && <MixGroups value={mixGroups} onChange={(value) => change({ mixGroups: value })} />}
      <FormatChoices format={setup} onChange={change} />
      {isAsking && (
        <ConfirmDialog
          title={t('sessions.draftTitle')}
          confirmLabel={t('sessions.start')}
          onConfirm={start}
          onCancel={() => setAsking(false)}
        />
      )}
      <DiscardGuard hasEntries={hasEntries || hasDraft} />
    </Screen>
  );
}
