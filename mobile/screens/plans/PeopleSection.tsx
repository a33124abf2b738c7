import type { Plan } from '@pickleball/core/plans/schema';
import { displayNames } from '@pickleball/core/sessions/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '@/components/account/PersonRow';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { AttendanceBadge } from './AttendanceBadge';

export function PeopleSection({ plan: { people, ownerId } }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const names = displayNames(people.map(({ id, displayName }) => ({ id, name: displayName })));
  return (
    <Section title={t('plans.people', { number: people.length })}>
      <Card>
        {people.map((person) => (
          <PersonRow
            key={person.id}
            user={{ ...person, label: names[person.id] }}
            detail={person.id === ownerId ? t('plans.organizer') : undefined}
            testID="plan-person"
          >
            <AttendanceBadge status={person.status} />
          </PersonRow>
        ))}
      </Card>
    </Section>
  );
}
