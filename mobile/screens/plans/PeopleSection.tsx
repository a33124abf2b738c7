import type { Plan } from '@pickleball/core/plans/schema';
import { displayNames } from '@pickleball/core/sessions/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '@/components/account/PersonRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { distinctInitials } from '@/lib/initials';
import { useAccount } from '@/hooks/useAccount';
import { AttendanceBadge } from './AttendanceBadge';

export function PeopleSection({
  plan: { people, ownerId, movedRevision, cancelled },
}: {
  plan: Plan;
}): ReactElement {
  const { t } = useTranslation();
  const names = displayNames(people.map(({ id, displayName }) => ({ id, name: displayName })));
  const showsConfirmations = useAccount().user?.id === ownerId && movedRevision > 0 && !cancelled;
  const unconfirmed = people.filter(({ changedSinceAnswer }) => changedSinceAnswer).length;

  function detailOf({ id, status, changedSinceAnswer }: Plan['people'][number]): string | undefined {
    if (id === ownerId) return t('plans.organizer');
    if (!showsConfirmations || status === 'invited') return undefined;
    return t(changedSinceAnswer ? 'plans.unconfirmed' : 'plans.confirmed');
  }

  const letters = distinctInitials(people.map(({ displayName }) => displayName));
  return (
    <Section title={t('plans.people', { number: people.length })}>
      {showsConfirmations && unconfirmed > 0 && (
        <Notice text={t('plans.unconfirmedCount', { number: unconfirmed })} testID="plan-unconfirmed" />
      )}
      <Card>
        {people.map((person, index) => (
          <PersonRow
            key={person.id}
            letters={letters[index]}
            user={{ ...person, label: names[person.id] }}
            detail={detailOf(person)}
            testID="plan-person"
          >
            <AttendanceBadge status={person.status} />
          </PersonRow>
        ))}
      </Card>
    </Section>
  );
}
