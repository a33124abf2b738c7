import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useInvitePollingInterval } from '@/hooks/usePartners';
import { showRequestError } from '@/lib/apiErrors';
import { showSuccess } from '@/lib/toast';
import { useOpenInvitesQuery, useWithdrawInviteMutation } from '@/slices/partnersApi';

/** The links that still work. The server keeps no link, so each is known by when it was made. */
export function OpenInvites(): ReactElement | null {
  const { t } = useTranslation();
  const pollingInterval = useInvitePollingInterval();
  const { data: invites } = useOpenInvitesQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval,
  });
  if (!invites?.length) return null;
  return (
    <Section title={t('partners.openInvites', { number: invites.length })}>
      <Card>
        {invites.map(({ id, createdAt }) => (
          <Row key={id} testID="open-invite">
            <AppText style={grow}>
              {t('partners.inviteMade', { date: dayjs(createdAt).format('lll') })}
            </AppText>
            <WithdrawButton id={id} />
          </Row>
        ))}
      </Card>
    </Section>
  );
}

function WithdrawButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [withdrawInvite, { isLoading, isSuccess }] = useWithdrawInviteMutation();

  async function withdraw(): Promise<void> {
    const { error } = await withdrawInvite(id);
    if (error) showRequestError(error, 'partners');
    else showSuccess(t('partners.withdrawn'));
  }

  return (
    <Button
      variant="text"
      label={t('partners.withdraw')}
      onPress={() => void withdraw()}
      busy={isLoading || isSuccess}
      testID="withdraw-invite"
    />
  );
}
