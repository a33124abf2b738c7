import type { RosterEntry } from '@pickleball/core/pairing/types';
import { groupByPair, pairPlayers } from '@pickleball/core/sessions/assignPairs';
import { displayNames } from '@pickleball/core/sessions/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { grow, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';

interface PairAssignmentProps {
  roster: RosterEntry[];
  onChange(roster: RosterEntry[]): void;
}

export function PairAssignment({ roster, onChange }: PairAssignmentProps): ReactElement {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = roster.find(({ id }) => id === chosenId);
  const names = displayNames(roster);

  function choose(id: string): void {
    if (chosen && chosen.id !== id) onChange(pairPlayers(roster, chosen.id, id));
    setChosenId(chosen ? undefined : id);
  }

  const chip = ({ id }: RosterEntry): ReactElement => (
    <Chip label={names[id]!} userText selected={id === chosenId} onPress={() => choose(id)} />
  );

  return (
    <Section title={t('sessions.pairs')} testID="pairs">
      <AppText variant="caption" muted>
        {t('sessions.pairsHint')}
      </AppText>
      {groupByPair(roster).map(([first, second]) => (
        <Row key={first!.id} testID="pair">
          <View style={grow}>{chip(first!)}</View>
          <Icon name="link" />
          <View style={grow}>
            {second ? (
              chip(second)
            ) : (
              <AppText muted centered>
                {t('sessions.needsPartner')}
              </AppText>
            )}
          </View>
        </Row>
      ))}
    </Section>
  );
}
