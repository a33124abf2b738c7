import { t } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import { showError } from '@/lib/toast';
import { ROOM_KEYS } from '@/services/relay/relayStorage';
import { selectToken } from '@/slices/accountSlice';
import { linkSheetChanged } from '@/slices/relaySlice';

const loadHosting = (): Promise<typeof import('./HostedRooms')> => import('./HostedRooms');

/** Sits beside the navigator, so that hosting outlives a match's screen. The relay's code loads only once it is needed. */
export function HostingGate(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  const { openings, sheet } = useAppSelector((state) => state.relay);
  const token = useAppSelector(selectToken);
  const remoteKey = useStoredValue(ROOM_KEYS.remote).value;
  const displayKey = useStoredValue(ROOM_KEYS.display).value;
  const isNeeded = openings > 0 && Boolean(sheet ?? token ?? remoteKey ?? displayKey);
  const [hosting, setHosting] = useState<Awaited<ReturnType<typeof loadHosting>>>();

  useEffect(() => {
    if (!isNeeded || hosting) return;
    loadHosting().then(setHosting, () => {
      if (!sheet) return;
      showError(t('relay.refusal_unavailable'));
      dispatch(linkSheetChanged(null));
    });
  }, [dispatch, hosting, isNeeded, isOnline, sheet]);

  return hosting ? <hosting.HostedRooms /> : null;
}
