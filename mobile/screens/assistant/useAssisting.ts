import { deviceSchema, type AssistantMark, type Link, type Refusal } from '@pickleball/core/assistant/schema';
import { t } from 'i18next';
import { useContext, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/hooks/useStore';
import { showError } from '@/lib/toast';
import { assist, type Assisting } from '@/services/assistant/assist';
import { ASSISTANT_LINK, deviceKey } from '@/services/assistant/linkStorage';
import type { StoredValues } from '@/services/storedValues';
import { RelayContext } from './RelayContext';

type Stage =
  { name: 'loading' | 'joining' } | { name: 'unlinked'; refusal?: Refusal } | { name: 'linked'; link: Link };

export interface Assistant {
  stage: Stage;
  isRecorderHeard: boolean;
  join(code: string): void;
  add(mark: AssistantMark): void;
  leave(): void;
}

/** Joins with `firstCode`, or without one goes back to the match that this phone last assisted in. */
export function useAssisting(firstCode: string | undefined): Assistant {
  const relay = useContext(RelayContext);
  const { values } = useServices();
  const [attempt, setAttempt] = useState({ code: firstCode });
  const [stage, setStage] = useState<Stage>({ name: firstCode ? 'joining' : 'loading' });
  const [isRecorderHeard, setRecorderHeard] = useState(false);
  const assisting = useRef<Assisting>(undefined);

  useEffect(() => {
    let isCurrent = true;
    void Promise.all([deviceKey(values), values.read(ASSISTANT_LINK)]).then(([key, stored]) => {
      if (!isCurrent) return;
      const isOver = stored?.board?.phase === 'over' && stored.outbox.length === 0;
      const code = attempt.code ?? (isOver ? undefined : stored?.code);
      if (!code) return setStage({ name: 'unlinked' });
      const saved = stored?.code === code ? stored : undefined;
      if (saved) setStage({ name: 'linked', link: saved });
      const save = linkSaver(values);
      assisting.current = assist(relay, { key, code, device: deviceSchema.parse(Platform.OS) }, saved, {
        changed(link) {
          setStage({ name: 'linked', link });
          save(link);
        },
        recorderHeard: setRecorderHeard,
        ended(refusal) {
          setStage({ name: 'unlinked', refusal });
          if (refusal === 'removed') save(undefined);
        },
      });
    });
    return () => {
      isCurrent = false;
      assisting.current?.stop();
    };
  }, [relay, attempt, values]);

  return {
    stage,
    isRecorderHeard,
    join(code) {
      setStage({ name: 'joining' });
      setAttempt({ code });
    },
    add: (mark) => assisting.current?.add(mark),
    leave() {
      assisting.current?.leave();
      linkSaver(values)(undefined);
      setStage({ name: 'unlinked' });
    },
  };
}

/** Says once that saving fails, since every heartbeat saves. */
function linkSaver(values: StoredValues): (link: Link | undefined) => void {
  let hasFailed = false;
  return (link) =>
    void values.write(ASSISTANT_LINK, link).catch(() => {
      if (!hasFailed) showError(t('common.notSaved'), t('common.notSavedDetail'));
      hasFailed = true;
    });
}
