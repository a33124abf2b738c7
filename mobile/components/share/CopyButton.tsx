import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

interface CopyButtonProps {
  text: string;
  label?: string;
  testID: string;
}

/** Says on the button itself how it went, until the text changes. */
export function CopyButton({ text, label, testID }: CopyButtonProps): ReactElement {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState<{ text: string; succeeded: boolean }>();

  async function copy(): Promise<void> {
    setAttempt({ text, succeeded: await setStringAsync(text).catch(() => false) });
  }

  const shared = { onPress: () => void copy(), testID };
  if (attempt?.text !== text) {
    return <Button {...shared} variant="soft" icon="copy-outline" label={label ?? t('common.copy')} />;
  }
  return attempt.succeeded ? (
    <Button {...shared} variant="soft" icon="checkmark" label={t('common.copied')} />
  ) : (
    <Button {...shared} variant="danger" icon="alert-circle-outline" label={t('common.copyFailed')} />
  );
}
