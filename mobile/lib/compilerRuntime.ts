'use no memo';
import { createContext, useContext, useMemo } from 'react';

const NOT_COMPUTED = Symbol.for('react.memo_cache_sentinel');

export const LanguageContext = createContext('en');

/**
 * Metro and Jest give compiled components this in place of `react/compiler-runtime`. i18next's `t` and dayjs
 * read the language from a global, which the React Compiler cannot see, so it would keep their text after a
 * switch. A cache for each language redraws that text, and screens stay mounted with what was typed in them.
 */
function useMemoCache(size: number): unknown[] {
  const language = useContext(LanguageContext);
  // eslint-disable-next-line react-hooks/exhaustive-deps
  return useMemo(() => new Array(size).fill(NOT_COMPUTED), [size, language]);
}

export { useMemoCache as c };
