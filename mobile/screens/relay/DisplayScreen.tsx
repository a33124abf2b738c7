import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinScreen } from './JoinScreen';
import { useLink } from './useLink';
import { WaitingScreen } from './WaitingScreen';

export function DisplayScreen({ code }: { code?: string }): ReactElement {
  const { t } = useTranslation();
  const { stage, join } = useLink('display', code);
  if (stage.name !== 'linked') return <JoinScreen linkedCode={code} stage={stage} onJoin={join} />;
  return <WaitingScreen title={t('relay.display')} />;
}
