import { useEffect } from 'react';

export function useLeaveWarning(hasEntries: boolean): void {
  useEffect(() => {
    if (!hasEntries) return;
    const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [hasEntries]);
}
