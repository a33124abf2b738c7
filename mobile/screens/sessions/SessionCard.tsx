import type { SessionSummary } from '@pickleball/core/sessions/session';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBadges } from '@/components/replica/SyncBadges';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { grow, Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { goTo } from '@/lib/navigation';

export function SessionCard({
  session,
  onDelete,
}: {
  session: SessionSummary;
  onDelete(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { id, createdAt, format, names, courts, roundCount } = session;
  return (
    <Card>
      <Row>
        <Touchable onPress={() => goTo(`/session/${id}`)} style={grow} testID="session-card">
          <AppText variant="strong">{dayjs(createdAt).format('lll')}</AppText>
          <AppText>{t(`sessions.format_${format}`)}</AppText>
          <AppText variant="caption" muted>
            {t('sessions.summary', { players: names.length, courts, round: roundCount })}
          </AppText>
        </Touchable>
        <IconButton
          icon="trash-outline"
          label={t('common.delete')}
          onPress={onDelete}
          testID="delete-session"
        />
      </Row>
      <SyncBadges kind="session" record={session} />
    </Card>
  );
}
