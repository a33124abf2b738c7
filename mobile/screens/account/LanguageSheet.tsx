import { LANGUAGES, type Language } from '@pickleball/core/common/language';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { grow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { areFontsLoaded, loadLanguageFonts } from '@/lib/fonts';
import { currentLanguage } from '@/lib/i18n';
import { LANGUAGE_NAMES } from '@/locales/languageNames';
import { chooseLanguage } from '@/slices/accountListeners';

export function LanguageSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('account.language')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('account.language')}>
        {[null, ...LANGUAGES].map((language) => (
          <LanguageRow key={language} language={language} onChosen={onClose} />
        ))}
      </View>
    </Sheet>
  );
}

function LanguageRow({ language, onChosen }: { language: Language | null; onChosen(): void }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const selected = useAppSelector(({ preferences }) => preferences.language === language);
  const writtenIn = language ?? currentLanguage();
  const [hasFont, setHasFont] = useState(() => areFontsLoaded(writtenIn));
  useEffect(() => {
    void loadLanguageFonts(writtenIn).then(() => setHasFont(true));
  }, [writtenIn]);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      testID={`language-${language ?? 'device'}`}
      style={styles.row}
      onPress={() => {
        dispatch(chooseLanguage(language));
        onChosen();
      }}
    >
      <AppText variant="heading" language={writtenIn} userText={!hasFont} style={grow}>
        {language ? LANGUAGE_NAMES[language] : t('account.deviceLanguage')}
      </AppText>
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={selected ? theme.primary : theme.muted}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52, flexDirection: 'row', alignItems: 'center' } });
