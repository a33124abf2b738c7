import { goTo } from '@/lib/navigation';

let prompt: Promise<void> | undefined;
let settle: (() => void) | undefined;

/** Opens sign-in once, over the current screen, which stays mounted with its draft. Resolves when it closes. */
export function openSignIn(): Promise<void> {
  prompt ??= new Promise((resolve) => {
    settle = resolve;
    goTo('/sign-in');
  });
  return prompt;
}

export function signInClosed(): void {
  prompt = undefined;
  settle?.();
}
