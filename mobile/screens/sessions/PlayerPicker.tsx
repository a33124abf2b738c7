import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';

export interface PlayerChoice {
  id: string;
  title: string;
  detail?: string;
  testID?: string;
}

interface PlayerPickerProps {
  title: string;
  choices: readonly PlayerChoice[];
  onPick(id: string): void;
  onClose(): void;
}

export function PlayerPicker({ title, choices, onPick, onClose }: PlayerPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} titleIsUserText onClose={onClose}>
      {choices.length === 0 && <Notice tone="info" text={t('sessions.nobodyFree')} />}
      {choices.map(({ id, ...choice }) => (
        <MenuRow
          key={id}
          icon="person"
          userText
          testID="pick-player"
          {...choice}
          onPress={() => {
            onPick(id);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
