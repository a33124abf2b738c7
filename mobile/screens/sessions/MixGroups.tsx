import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';

export function MixGroups({
  value,
  onChange,
}: {
  value: boolean;
  onChange(on: boolean): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon="shuffle"
      title={t('sessions.mixGroups')}
      detail={t('sessions.mixGroupsDetail')}
      on={value}
      onPress={() => onChange(!value)}
      testID="mix-groups"
    />
  );
}
