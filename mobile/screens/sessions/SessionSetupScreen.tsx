import { LIMITS } from '@pickleball/core/common/limits';
import { roundCapacity } from '@pickleball/core/pairing/capacity';
import type { RosterEntry } from '@pickleball/core/pairing/types';
import { attendingRoster } from '@pickleball/core/plans/plan';
import { sessionFormatSchema } from '@pickleball/core/sessions/schema';
import {
  draftRoster,
  holdsNames,
  NO_NAMES,
  planSession,
  rosterByHand,
  setupDraftSchema,
  type SessionSetup,
  type SetupDraft,
} from '@pickleball/core/sessions/planSession';
import { withPlayers } from '@pickleball/core/sessions/rosterChanges';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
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
import { useDraft } from '@/hooks/useDraft';
import { sessions } from '@/slices/sessionsSlice';

const newSeed = (): number => Math.floor(Math.random() * 2 ** 31);

export function SessionSetupScreen({ planId: initialPlanId }: { planId?: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { target, scoring } = useAppSelector(({ preferences }) => preferences.lastSetup);
  const owner = useAppSelector((state) => state.owner);
  const navigation = useNavigation();
  const { isSignedIn } = useAccount();
  // A plan's "Start session" has a draft of its own, so that it never opens with another evening's players.
  const { draft, setDraft, clearDraft, isLoaded } = useDraft(
    `session/${initialPlanId ?? 'new'}`,
    setupDraftSchema,
    {
      choices: { format: 'rotating', courts: 2, mixGroups: false, target, scoring },
      planId: initialPlanId,
      names: NO_NAMES,
    },
  );
  const { choices, planId } = draft;
  const planQuery = usePlan(planId);
  const plan = planQuery.data;
  const attending = plan && attendingRoster(plan);
  const roster = draftRoster(draft, attending);
  // Answers can arrive after the roster was filled by hand.
  const hasTooMany = roster.length > LIMITS.playersPerSession;
  const hasEntries = Boolean(draft.roster?.length);
  const hasUnaddedNames = holdsNames(draft.names);
  const isWorthAsking = hasEntries || hasUnaddedNames;
  const setup: SessionSetup = { ...choices, roster, planId: plan?.id };
  const [isAsking, setAsking] = useState(false);
  const { format, courts, mixGroups } = choices;
  const { courtsUsed, restingCount, canMixGroups } = roundCapacity(setup);

  function edit(changes: Partial<SetupDraft>): void {
    if (isLoaded) setDraft((latest) => ({ ...latest, ...changes }));
  }

  const change = (changes: Partial<SetupDraft['choices']>): void =>
    edit({ choices: { ...choices, ...changes } });
  const changeRoster = (players: RosterEntry[]): void => edit(rosterByHand(players, attending));

  // Leaving with no question discards too, or a plan picked today would fill next week's roster.
  useEffect(
    () => (isLoaded && !isWorthAsking ? navigation.addListener('beforeRemove', clearDraft) : undefined),
    [navigation, isLoaded, isWorthAsking, clearDraft],
  );

  function start(): void {
    setAsking(false);
    replaceWith(`/session/${dispatch(sessions.create(planSession(setup, newSeed())))}`);
    clearDraft();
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
          {hasTooMany && (
            <Notice tone="error" text={t('sessions.tooMany', { limit: LIMITS.playersPerSession })} />
          )}
          <Button
            label={t('sessions.start')}
            icon="play"
            once
            onPress={hasUnaddedNames ? () => setAsking(true) : start}
            disabled={courtsUsed === 0 || hasTooMany}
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
        onPick={(id) => edit({ planId: id, roster: undefined, attendingIds: undefined })}
      />
      {/* Its fields hold their own text, so they wait for the draft and start afresh for another user. */}
      {isLoaded && (
        <AddPlayers
          key={owner}
          roster={roster}
          draft={draft.names}
          onDraftChange={(names) => edit({ names })}
          onAdd={(players) => changeRoster(withPlayers(roster, players))}
        />
      )}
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
      <DiscardGuard hasEntries={isWorthAsking} onDiscard={clearDraft} />
    </Screen>
  );
}
