import type { Plan } from '@pickleball/core/schemas/plan';
import { displayNames } from '@pickleball/core/sessions/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/account/Avatar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { AttendanceBadge } from './AttendanceBadge';

export function PeopleSection({ plan: { people, ownerId } }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const names = displayNames(people.map(({ id, displayName }) => ({ id, name: displayName })));
  return (
    <Section title={t('plans.people', { number: people.length })}>
      <Card>
        {people.map((person) => (
          <Row key={person.id} testID="plan-person">
            <Avatar user={person} size={36} />
            <View style={grow}>
              <AppText variant="strong" userText numberOfLines={2}>
                {names[person.id]}
              </AppText>
              {person.id === ownerId && (
                <AppText variant="caption" muted>
                  {t('plans.organizer')}
                </AppText>
              )}
            </View>
            <AttendanceBadge status={person.status} />
          </Row>
        ))}
      </Card>
    </Section>
  );
}
