import { useEffect, useEffectEvent } from 'react';
import type { KeyHandler } from './keys';

/** Listens by itself, since expo-key-event cannot keep a key from also scrolling or pressing the focused button. */
export function useKeys(isListening: boolean, onKey: KeyHandler, options?: { inDialog: boolean }): void {
  const offer = useEffectEvent<KeyHandler>(
    (key) => isListening && (options?.inDialog || !document.querySelector('[aria-modal]')) && onKey(key),
  );
  const release = useEffectEvent(onKey);
  useEffect(() => listen(offer, release), []);
}

function listen(offer: KeyHandler, release: KeyHandler): () => void {
  const listening = new AbortController();
  const first = { capture: true, signal: listening.signal };
  const held = new Set<string>();
  /** Someone who moves about with Tab presses the focused button with Enter or the space bar. */
  let isTabbing = false;

  function keep(event: KeyboardEvent): void {
    event.preventDefault();
    event.stopPropagation();
  }

  function onDown(event: KeyboardEvent): void {
    const name = event.code || event.key;
    if (event.repeat) return held.has(name) ? keep(event) : undefined;
    if (name === 'Tab') isTabbing = true;
    const isForPage = isTabbing && ['Tab', 'Enter', 'Space'].includes(name);
    if (isForPage || event.altKey || event.ctrlKey || event.metaKey || !offer({ name, isDown: true })) return;
    held.add(name);
    keep(event);
  }

  function onUp(event: KeyboardEvent): void {
    const name = event.code || event.key;
    if (!held.delete(name)) return;
    release({ name, isDown: false });
    keep(event);
  }

  window.addEventListener('keydown', onDown, first);
  window.addEventListener('keyup', onUp, first);
  window.addEventListener('pointerdown', () => (isTabbing = false), first);
  return () => listening.abort();
}
