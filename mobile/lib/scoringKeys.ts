export type KeyAction = 'firstPanel' | 'secondPanel' | 'undo';

/** Only the web build takes keys. Returns the function that stops listening. */
export function listenForScoringKeys(_onKey: (action: KeyAction) => void): () => void {
  return () => undefined;
}
