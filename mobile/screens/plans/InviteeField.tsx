import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatus } from '@/components/network/QueryStatus';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { goTo } from '@/lib/navigation';
import { useFirstRows } from './useFirstRows';
import type { PlanForm } from './usePlanForm';

const FIRST_PARTNERS = 40;

export function InviteeField({ form }: { form: PlanForm }): ReactElement {
  const { t } = useTranslation();
  const { invitable: choices, inviteeIds: chosen, partnersQuery: query } = form;
  const [shown, moreButton] = useFirstRows(choices, FIRST_PARTNERS);
  const hasAll = chosen.length === choices.length;
  const toggle = (id: string): void =>
    form.change({
      inviteeIds: chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id],
    });
  return (
    <Section title={t('plans.invitees', { number: chosen.length })}>
      {query.data === undefined && <QueryStatus query={query} rows={1} />}
      {query.data !== undefined && choices.length === 0 && (
        <>
          <AppText muted>{t('plans.noPartners')}</AppText>
          <Button
            variant="soft"
            icon="person-add"
            label={t('plans.addPartners')}
            onPress={() => goTo('/partners')}
          />
        </>
      )}
      {choices.length > 1 && (
        <Button
          variant="soft"
          icon={hasAll ? 'close' : 'people'}
          label={t(hasAll ? 'plans.inviteNone' : 'plans.inviteAll')}
          onPress={() => form.change({ inviteeIds: hasAll ? [] : choices.map(({ id }) => id) })}
          testID={hasAll ? 'invite-none' : 'invite-all'}
        />
      )}
      {form.errors.inviteeIds !== undefined && <Notice tone="error" text={form.errors.inviteeIds} />}
      <Row wrap>
        {shown.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            icon={chosen.includes(id) ? 'checkmark' : 'add'}
            userText
            selected={chosen.includes(id)}
            onPress={() => toggle(id)}
            testID="invitee"
          />
        ))}
      </Row>
      {moreButton}
    </Section>
  );
}
