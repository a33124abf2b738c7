import { LIMITS } from '@pickleball/core/common/limits';
import { previewList, type ChosenEntry } from '@pickleball/core/sessions/pastedList/readList';
import type { NamesDraft } from '@pickleball/core/sessions/planSession';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { grow } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

function EntryRow({
  entry: { name, leftOut, isIn },
  onPress,
}: {
  entry: ChosenEntry;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isIn}
      onPress={onPress}
      style={styles.entry}
      testID={isIn ? 'pasted-in' : 'pasted-out'}
    >
      <Icon
        name={isIn ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isIn ? theme.primary : theme.muted}
      />
      <View style={grow}>
        <AppText variant={isIn ? 'strong' : 'body'} userText muted={!isIn} testID="pasted-name">
          {name}
        </AppText>
        {!isIn && (
          <AppText variant="caption" muted>
            {t(leftOut ? `sessions.leftOut_${leftOut}` : 'sessions.leftOut')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

interface PastedListProps {
  draft: NamesDraft;
  error: string | undefined;
  onChange(changes: Partial<NamesDraft>): void;
  onAdd(names: string[]): void;
}

export function PastedList({
  draft: { pasted, switchedKeys },
  error,
  onChange,
  onAdd,
}: PastedListProps): ReactElement {
  const { t } = useTranslation();
  const preview = useMemo(() => previewList(pasted, switchedKeys), [pasted, switchedKeys]);
  const entries = preview === 'tooLong' ? [] : preview;
  const names = entries.filter(({ isIn }) => isIn).map(({ name }) => name);

  function turn(key: string): void {
    const others = switchedKeys.filter((switched) => switched !== key);
    onChange({ switchedKeys: switchedKeys.includes(key) ? others : [...others, key] });
  }

  return (
    <>
      <TextField
        label={t('sessions.pasteLabel')}
        multiline
        autoFocus={pasted === ''}
        defaultValue={pasted}
        onChangeText={(text) => onChange({ pasted: text })}
        error={preview === 'tooLong' ? t('sessions.listTooLong', { limit: LIMITS.playersPerSession }) : error}
        testID="paste-list"
      />
      <Button
        variant="soft"
        label={t('sessions.addCount', { count: names.length })}
        onPress={() => onAdd(names)}
        disabled={names.length === 0}
        testID="add-pasted"
      />
      {entries.length > 0 && (
        <Card style={styles.preview} testID="paste-preview">
          <AppText variant="caption" muted>
            {t('sessions.previewHint')}
          </AppText>
          {entries.map((entry) => (
            <EntryRow key={entry.key} entry={entry} onPress={() => turn(entry.key)} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 0 },
  entry: { minHeight: MIN_TOUCH + SPACE.xs, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
});
