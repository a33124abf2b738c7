import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { grow, Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';

const TYPING_PAUSE_MS = 300;

/** Searches once typing pauses. */
export function SearchBar({ onSearch }: { onSearch(text: string): void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [clearings, setClearings] = useState(0);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  function search(text: string, delayMs: number): void {
    setTyped(text);
    clearTimeout(pause.current);
    pause.current = setTimeout(() => onSearch(text), delayMs);
  }

  function clear(): void {
    search('', 0);
    setClearings(clearings + 1);
  }

  return (
    <Row style={grow}>
      <View style={grow}>
        <TextField
          key={clearings}
          label={t('venues.search')}
          hideLabel
          placeholder={t('venues.search')}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(text) => search(text, TYPING_PAUSE_MS)}
          onSubmitEditing={({ nativeEvent }) => search(nativeEvent.text, 0)}
          testID="venue-search"
        />
      </View>
      {typed !== '' && (
        <IconButton
          icon="close-circle"
          label={t('venues.clearSearch')}
          onPress={clear}
          testID="clear-search"
        />
      )}
    </Row>
  );
}
