export function onStorageChange(listener: (key: string | null) => void): void {
  window.addEventListener('storage', (event) => listener(event.key));
  // A page kept in the back-forward cache may have missed storage events.
  window.addEventListener('pageshow', (event) => {
    if (event.persisted) listener(null);
  });
}
