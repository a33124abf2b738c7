import { PROVIDERS, type SignInProviders } from '@pickleball/core/account/schema';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { AppleButton } from './AppleButton';
import { useSignIn } from './useSignIn';
import { errorMessage } from '@/lib/apiErrors';
import { identityFlows } from '@/lib/identity/flows';

const NAMES = { google: 'Google', apple: 'Apple' };

export function ProviderButtons({ providers }: { providers: SignInProviders }): ReactElement {
  const { t } = useTranslation();
  const { start, checking, failure } = useSignIn();
  const flows = identityFlows(providers);
  if (!flows.google && !flows.apple)
    return <Notice tone="info" text={t('account.noProviders')} testID="sign-in-off" />;
  return (
    <>
      {failure !== undefined && <Notice tone="error" text={errorMessage(failure)} testID="sign-in-error" />}
      {PROVIDERS.map((provider) => {
        const flow = flows[provider];
        const ProviderButton = provider === 'apple' ? AppleButton : Button;
        return (
          <Fragment key={provider}>
            <ProviderButton
              large
              variant="outline"
              icon={`logo-${provider}`}
              label={t(`account.continue_${provider}`)}
              busy={checking === provider}
              disabled={!flow || checking !== null}
              onPress={() => flow && void start(provider, flow)}
              testID={`sign-in-${provider}`}
            />
            {!flow && (
              <AppText variant="caption" muted centered testID={`sign-in-${provider}-off`}>
                {t('account.providerOff', { provider: NAMES[provider] })}
              </AppText>
            )}
          </Fragment>
        );
      })}
    </>
  );
}
