import type { Partner } from '@pickleball/core/partners/schema';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/account/Avatar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/theme';

export function PartnerPortrait({ partner }: { partner: Partner & { label?: string } }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Avatar user={partner} size={96} />
      <AppText variant="title" centered userText style={styles.name} testID="portrait-name">
        {partner.label ?? partner.displayName}
      </AppText>
      <AppText variant="caption" centered muted>
        {t('partners.since', { date: dayjs(partner.since).format('ll') })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACE.xl },
  name: { maxWidth: '100%' },
});
