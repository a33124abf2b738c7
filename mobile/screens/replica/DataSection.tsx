import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useTransfer } from './useTransfer';

const ROWS = [
  { task: 'export', icon: 'share-outline', testID: 'export-records' },
  { task: 'import', icon: 'download-outline', testID: 'import-records' },
  { task: 'exportCsv', icon: 'grid-outline', testID: 'export-results' },
] as const;

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { running, outcome, start } = useTransfer();
  return (
    <Section title={t('replica.yourData')}>
      {outcome && <Notice {...outcome} testID="transfer-outcome" />}
      {ROWS.map(({ task, ...row }) => (
        <MenuRow
          key={task}
          {...row}
          title={t(`replica.${task}`)}
          detail={t(`replica.${task}Detail`)}
          onPress={() => start(task)}
          once
          disabled={running !== undefined}
          trailing={running === task ? <ActivityIndicator aria-label={t('common.loading')} /> : undefined}
        />
      ))}
    </Section>
  );
}
