import { router } from 'expo-router';

let prompt: Promise<void> | undefined;
let settle: (() => void) | undefined;

/** Opens sign-in once, over the current screen, which stays mounted with its draft. Resolves when it closes. */
export function openSignIn(): Promise<void> {
  prompt ??= new Promise((resolve) => {
    settle = resolve;
    router.push('/sign-in');
  });
  return prompt;
}

export function signInClosed(): void {
  prompt = undefined;
  settle?.();
}
