import type { SeatRequests } from '@pickleball/core/relay/hostRoom';
import type { SeatAnswer } from '@pickleball/core/relay/schema';
import { useEffect, useState } from 'react';

export interface SeatAsking {
  isBusy: boolean;
  /** Why the last request failed. */
  failure: 'relay.refusal_tooManyTries' | 'relay.refusal_unavailable' | undefined;
  attempt(request: Promise<SeatAnswer>): void;
}

/** For an invitation's sheet: sees that the side has a code, and follows the requests that its buttons make. */
export function useSeatRequests(requests: SeatRequests | undefined, side: 0 | 1): SeatAsking {
  const [answer, setAnswer] = useState<SeatAnswer>();
  useEffect(() => void requests?.inviteIfEmpty(side).then(setAnswer), [requests, side]);
  const refusal = answer && 'refusal' in answer ? answer.refusal : undefined;
  return {
    isBusy: !answer,
    failure: refusal && `relay.refusal_${refusal === 'tooManyTries' ? refusal : 'unavailable'}`,
    attempt(request) {
      setAnswer(undefined);
      void request.then(setAnswer);
    },
  };
}
