import type { ReactElement } from 'react';
import { useLiveMatch, type ReadText } from './Live';
import { Numerals, type NumeralsProps } from './Numerals';
import { useFirstText } from './scoreFirst';

export function LiveNumerals({
  read,
  ...look
}: { read: ReadText } & Omit<NumeralsProps, 'text'>): ReactElement {
  return <Numerals {...look} text={read(useLiveMatch())} textRef={useFirstText(read)} />;
}
