import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import type { HeaderProps } from '@/components/ui/Header';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useStore';

interface SignInGateProps {
  /** What signing in gives here. */
  reason?: string;
  icon?: IconName;
  /** Where the children are a whole `Screen`, the header a guest sees instead. */
  screen?: HeaderProps;
  children: ReactNode;
}

/** Shows its children to a member, and keeps them mounted through an expired token but not for another user. */
export function SignInGate({ reason, icon = 'person', screen, children }: SignInGateProps): ReactElement {
  const { t } = useTranslation();
  const { signInPrompt } = useServices();
  const { user } = useAccount();
  if (user) return <Fragment key={user.id}>{children}</Fragment>;
  const prompt = (
    <EmptyState
      icon={icon}
      title={t('account.signInNeeded')}
      detail={reason}
      action={{
        label: t('account.signIn'),
        variant: 'filled',
        onPress: () => void signInPrompt.open(),
        testID: 'sign-in',
      }}
      testID="sign-in-gate"
    />
  );
  return screen ? <Screen {...screen}>{prompt}</Screen> : prompt;
}
