import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAppDispatch } from '@/hooks/useStore';
import { linkSheetChanged, type LastingRole } from '@/slices/relaySlice';

/** The match menu's way to a sheet that belongs to the hosting, and not to any one match. */
export function LinkMenuRow({ role, onOpen }: { role: LastingRole; onOpen(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  function open(): void {
    onOpen();
    dispatch(linkSheetChanged(role));
  }
  return (
    <MenuRow
      icon={role === 'remote' ? 'phone-portrait' : 'tv'}
      title={t(`relay.${role}`)}
      detail={t(`relay.${role}Menu`)}
      onPress={open}
      testID={`open-${role}`}
    />
  );
}
