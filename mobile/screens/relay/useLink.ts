import { linkOfFormat1Schema } from '@pickleball/core/assistant/schema';
import { parseCode, parsePass } from '@pickleball/core/relay/code';
import { joinRoom, type Joined } from '@pickleball/core/relay/joinRoom';
import { linkSchema, newLink, type Link } from '@pickleball/core/relay/link';
import type { EventOf } from '@pickleball/core/relay/roles';
import {
  deviceSchema,
  isInvitedRole,
  type InvitedRole,
  type JoinCredentials,
  type Refusal,
} from '@pickleball/core/relay/schema';
import { t } from 'i18next';
import { useContext, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/hooks/useStore';
import { replaceWith, setParams } from '@/lib/navigation';
import { showError } from '@/lib/toast';
import { ownId, SEAT_KEY } from '@/services/relay/relayStorage';
import type { StoredValue } from '@/services/storedValues';
import { RelayContext } from './RelayContext';

const PATHS = { assistant: '/assist', remote: '/remote', display: '/display' } as const;

export function joinAddress(
  role: InvitedRole,
  code: string,
): `${(typeof PATHS)[InvitedRole]}?code=${string}` {
  return `${PATHS[role]}?code=${code}`;
}

function storedLink<R extends InvitedRole>(role: R): StoredValue<Link<R> | undefined> {
  return { key: `${role}/link`, scope: 'device', schema: linkSchema(role), fallback: undefined };
}

export const REMOTE_LINK = storedLink('remote');
/** A display stores nothing, since its address holds its pass. */
const STORED_LINKS: { [R in InvitedRole]?: StoredValue<Link<R> | undefined> } = {
  assistant: { ...storedLink('assistant'), schema: linkSchema('assistant').or(linkOfFormat1Schema) },
  remote: REMOTE_LINK,
};

export type Unlinked =
  { name: 'loading' | 'joining' } | { name: 'unlinked'; refusal?: Exclude<Refusal, InvitedRole> };

export interface Linking<R extends InvitedRole> {
  stage: Unlinked | { name: 'linked'; link: Link<R> };
  isRecorderHeard: boolean;
  join(code: string): void;
  send(event: EventOf<R>): void;
  leave(): void;
}

/**
 * Joins with the code in the screen's address. Without one it goes back to the seat that this device last had,
 * unless `isOver`, a constant function, says that nothing is left to do there.
 */
export function useLink<R extends InvitedRole>(
  role: R,
  linkedCode: string | undefined,
  isOver?: (link: Link<R>) => boolean,
): Linking<R> {
  const relay = useContext(RelayContext);
  const { values } = useServices();
  const pass = role === 'display' ? parsePass(linkedCode ?? '') : null;
  const askedCode = pass ?? parseCode(linkedCode ?? '');
  const [attempt, setAttempt] = useState(0);
  const [stage, setStage] = useState<Linking<R>['stage']>({ name: 'loading' });
  const [isRecorderHeard, setRecorderHeard] = useState(false);
  const joined = useRef<Joined<R>>(undefined);

  useEffect(() => {
    const storedAs = STORED_LINKS[role];
    let isCurrent = true;
    let hasSavingFailed = false;

    function save(link: Link<R> | undefined): void {
      if (!storedAs) return;
      values.write(storedAs, link).catch(() => {
        if (!hasSavingFailed) showError(t('common.notSaved'), t('common.notSavedDetail'));
        hasSavingFailed = true;
      });
    }

    void Promise.all([storedAs && values.read(storedAs), values.read(SEAT_KEY)]).then(([stored]) => {
      if (!isCurrent) return;
      const code = askedCode ?? (stored && !isOver?.(stored) ? stored.code : undefined);
      if (!code) return setStage({ name: 'unlinked' });
      const saved = pass ? newLink<R>({ code: pass, side: 0 }) : stored?.code === code ? stored : undefined;
      setStage(saved ? { name: 'linked', link: saved } : { name: 'joining' });
      setRecorderHeard(false);
      const key = ownId(values, SEAT_KEY);
      const device = deviceSchema.parse(Platform.OS);
      const credentials = { role, key, code, device } as JoinCredentials & { role: R };
      joined.current = joinRoom<R>(relay, credentials, saved, {
        changed(link) {
          setStage({ name: 'linked', link });
          save(link);
          if (link.code !== code) setParams({ code: link.code });
        },
        heard: setRecorderHeard,
        ended(refusal) {
          if (isInvitedRole(refusal)) return replaceWith(joinAddress(refusal, code));
          setStage({ name: 'unlinked', refusal });
          if (refusal === 'removed') save(undefined);
        },
      });
    });
    return () => {
      isCurrent = false;
      joined.current?.stop();
    };
  }, [relay, values, role, askedCode, pass, isOver, attempt]);

  return {
    stage,
    isRecorderHeard,
    join(code) {
      if (role !== 'display' && parsePass(code)) return replaceWith(joinAddress('display', code));
      setStage({ name: 'joining' });
      // A reload joins by the address, so that is where the code goes.
      if (code === askedCode) setAttempt(attempt + 1);
      else setParams({ code });
    },
    send: (event) => joined.current?.send(event),
    leave() {
      const storedAs = STORED_LINKS[role];
      joined.current?.leave();
      if (storedAs) values.write(storedAs, undefined).catch(() => undefined);
      setStage({ name: 'unlinked' });
      setParams({ code: undefined });
    },
  };
}
