import type { KindName, RecordBase } from '@pickleball/core/replica/recordKind';
import { LIMITS } from '@pickleball/core/common/limits';
import { SYNC_LIMITS } from '@pickleball/core/replica/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/theme';
import { useSyncState } from '@/hooks/useSyncState';
import { useTheme } from '@/hooks/useTheme';

const ICONS = {
  local: 'phone-portrait-outline',
  pending: 'cloud-upload-outline',
  synced: 'cloud-done-outline',
} as const;
const LIMITS_IN_MB = { recordMb: LIMITS.bytesPerMatch / 1e6, accountMb: SYNC_LIMITS.bytesPerAccount / 1e6 };

/** Where a card's record is kept, and whether it is a conflict copy. */
export function SyncBadges({ kind, record }: { kind: KindName; record: RecordBase }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const found = useSyncState(kind, record);
  const state = found ?? 'pending';
  const isRefused = state !== 'local' && state !== 'pending' && state !== 'synced';
  return (
    <>
      <Row wrap>
        {isRefused ? (
          <Badge
            tone="error"
            icon="cloud-offline-outline"
            label={t('replica.refused')}
            testID="sync-refused"
          />
        ) : (
          // It keeps its room while the state is looked up, so that the list does not jump.
          <Row style={{ gap: SPACE.xs, opacity: found ? 1 : 0 }} aria-hidden={!found}>
            <Icon name={ICONS[state]} size={16} color={theme.muted} />
            <AppText variant="caption" muted testID={found && `sync-${state}`}>
              {t(`replica.${state}`)}
            </AppText>
          </Row>
        )}
        {record.copyOf && (
          <Badge tone="warning" icon="copy-outline" label={t('replica.copy')} testID="sync-copy" />
        )}
      </Row>
      {isRefused && <AppText variant="caption">{t(`replica.${state}`, LIMITS_IN_MB)}</AppText>}
      {record.copyOf && <AppText variant="caption">{t('replica.copyDetail')}</AppText>}
    </>
  );
}
