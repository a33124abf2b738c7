import type { ReactNode, RefObject } from 'react';
import type { Follow } from '@/hooks/useRecord';
import { useLiveMatch, type ReadText } from './Live';

// Phones draw a whole tap at once. The web twin draws the score first.

export const followMatch: Follow | undefined = undefined;

export function useFirstText<Holder extends Element>(_read: ReadText): RefObject<Holder | null> | undefined {
  return undefined;
}

export function FirstText({ children: read }: { children: ReadText }): ReactNode {
  return read(useLiveMatch());
}
