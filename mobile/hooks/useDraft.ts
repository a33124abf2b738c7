import { GUEST } from '@pickleball/core/replica/device';
import { t } from 'i18next';
import { useMemo, useRef } from 'react';
import type { z } from 'zod';
import { showError } from '@/lib/toast';
import { DRAFT_PREFIX, type StoredValue } from '@/services/storedValues';
import { useAppSelector, useAppStore, useServices } from './useStore';
import { useStoredValue } from './useStoredValue';

export interface Draft<Fields> {
  /** What was last typed, or else `initial`. */
  draft: Fields;
  /** Draw the form only once this is true, or the first keystroke would replace the kept draft. */
  isLoaded: boolean;
  hasDraft: boolean;
  setDraft(next: Fields | ((draft: Fields) => Fields)): void;
  /** For when the form is saved or discarded. */
  clearDraft(): void;
}

/**
 * A form's state, kept on the device for its owner alone. `schema` is a constant, and must accept a form that is
 * half filled in.
 */
export function useDraft<Fields extends object>(
  name: string,
  schema: z.ZodType<Fields>,
  initial: Fields,
): Draft<Fields> {
  const { values } = useServices();
  const store = useAppStore();
  const owner = useAppSelector((state) => state.owner);
  const hasFailed = useRef(false);
  const stored = useMemo(
    (): StoredValue<Fields | undefined> => ({
      key: DRAFT_PREFIX + name,
      scope: 'owner',
      schema,
      fallback: undefined,
    }),
    [name, schema],
  );
  const { value, isLoaded } = useStoredValue(stored);

  function keep(fields: Fields | undefined): void {
    // An upload or a request may finish after its user has left.
    if (store.getState().owner !== owner && owner !== GUEST) return;
    values.write(stored, fields).catch(() => {
      if (!hasFailed.current) showError(t('common.notSaved'), t('common.notSavedDetail'));
      hasFailed.current = true;
    });
  }

  return {
    draft: value ?? initial,
    isLoaded,
    hasDraft: value !== undefined,
    setDraft: (next) => keep(typeof next === 'function' ? next(values.peek(stored)?.value ?? initial) : next),
    clearDraft: () => keep(undefined),
  };
}
