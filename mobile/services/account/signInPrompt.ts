import { goTo } from '@/lib/navigation';

export interface SignInPrompt {
  /** Opens sign-in once, over the current screen, which stays mounted with its draft. Resolves when it closes. */
  open(): Promise<void>;
  closed(): void;
}

export function createSignInPrompt(): SignInPrompt {
  let prompt: Promise<void> | undefined;
  let settle: (() => void) | undefined;
  return {
    open: () =>
      (prompt ??= new Promise((resolve) => {
        settle = resolve;
        goTo('/sign-in');
      })),
    closed() {
      prompt = undefined;
      settle?.();
    },
  };
}
