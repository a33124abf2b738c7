import type { RosterEntry } from '@pickleball/core/pairing/types';
import { findNamesProblem } from '@pickleball/core/sessions/rosterChanges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardGuard';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { problemText } from './AddPlayers';

interface RenameSheetProps {
  player: RosterEntry;
  onSave(name: string): void;
  onClose(): void;
}

export function RenameSheet({ player, onSave, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(player.name);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const problem = findNamesProblem([name], 0);

  function save(): void {
    setSubmitted(true);
    if (problem) return;
    onSave(name);
    onClose();
  }

  if (isLeaving) return <DiscardDialog onConfirm={onClose} onCancel={() => setLeaving(false)} />;
  return (
    <Sheet
      title={t('sessions.rename', { name: player.name })}
      titleIsUserText
      onClose={name === player.name ? onClose : () => setLeaving(true)}
      testID="rename-sheet"
    >
      <TextField
        label={t('sessions.playerName')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        defaultValue={name}
        onChangeText={setName}
        onSubmitEditing={save}
        error={wasSubmitted ? problemText(problem) : undefined}
        testID="new-name"
      />
      <Button label={t('common.save')} onPress={save} large testID="save-name" />
    </Sheet>
  );
}
