import type { KeyAction } from './scoringKeys';

/** Presentation clickers send Page Up and Page Down. */
const ACTIONS: Partial<Record<string, KeyAction>> = {
  ArrowLeft: 'firstPanel',
  ArrowUp: 'firstPanel',
  PageUp: 'firstPanel',
  ArrowRight: 'secondPanel',
  ArrowDown: 'secondPanel',
  PageDown: 'secondPanel',
  Backspace: 'undo',
};

export function listenForScoringKeys(onKey: (action: KeyAction) => void): () => void {
  function handle(event: KeyboardEvent): void {
    const action = ACTIONS[event.key];
    if (!action || event.altKey || event.ctrlKey || event.metaKey || document.querySelector('[aria-modal]'))
      return;
    event.preventDefault();
    if (!event.repeat) onKey(action);
  }
  window.addEventListener('keydown', handle);
  return () => window.removeEventListener('keydown', handle);
}
