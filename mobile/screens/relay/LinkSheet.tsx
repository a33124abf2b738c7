import type { RoomSeat, SeatRequests } from '@pickleball/core/relay/hostRoom';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { grow, Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { showSuccess } from '@/lib/toast';
import type { LastingRole } from '@/slices/relaySlice';
import { Invitation } from './Invitation';
import { JoinedDevice } from './JoinedDevice';
import { useSeatRequests } from './useSeatRequests';

interface LinkSheetProps {
  role: LastingRole;
  seat: RoomSeat | undefined;
  requests: SeatRequests;
  onClose(): void;
}

const SIDE = 0;

/** Pairs a remote or a display with this device. */
export function LinkSheet({ role, seat, requests, onClose }: LinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isBusy, failure, attempt } = useSeatRequests(requests, SIDE);

  function endLink(): void {
    const request = requests.remove(SIDE);
    attempt(request);
    void request.then((answer) => {
      if ('refusal' in answer) return;
      showSuccess(t('relay.linkEnded'));
      onClose();
    });
  }

  return (
    <Sheet title={t(`relay.${role}`)} onClose={onClose} testID={`${role}-sheet`}>
      <AppText muted>{t(`relay.${role}Detail`)}</AppText>
      {failure && <Notice tone="error" text={t(failure)} testID="invite-error" />}
      {role === 'display' && seat?.isHeard && (
        <Notice tone="success" text={t('relay.watched')} testID="display-watched" />
      )}
      {seat?.device ? (
        <JoinedDevice
          role="remote"
          title={t('relay.remote')}
          side={SIDE}
          device={seat.device}
          isHeard={seat.isHeard}
          onRemove={endLink}
        />
      ) : (
        <>
          {seat && <Invitation role={role} seat={seat} />}
          <Row>
            <Button
              variant="outline"
              icon="refresh"
              label={t('relay.newCode')}
              busy={isBusy}
              onPress={() => attempt(seat ? requests.invite(SIDE) : requests.inviteIfEmpty(SIDE))}
              once
              style={grow}
              testID="new-code"
            />
            {role === 'display' && seat && (
              <Button
                variant="danger"
                label={t('relay.endLink')}
                disabled={isBusy}
                onPress={endLink}
                style={grow}
                testID="end-display"
              />
            )}
          </Row>
        </>
      )}
    </Sheet>
  );
}
