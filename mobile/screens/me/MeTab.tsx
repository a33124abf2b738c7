import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSheet } from '@/components/me/LanguageSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { currentLanguage } from '@/lib/i18n';
import { LANGUAGE_NAMES } from '@/locales/languageNames';
import { preferencesChanged } from '@/slices/preferencesSlice';

export function MeTab(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(({ preferences }) => preferences.appearance);
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);
  return (
    <Screen tab title={t('common.tab_me')}>
      <MenuRow
        icon="time"
        title={t('me.history')}
        onPress={() => router.push('/match')}
        testID="open-history"
      />
      <Section title={t('me.settings')}>
        <MenuRow
          icon="language"
          title={t('me.language')}
          detail={LANGUAGE_NAMES[currentLanguage()]}
          onPress={() => setChoosingLanguage(true)}
          testID="open-language"
        />
        <Segmented
          label={t('me.appearance')}
          value={appearance}
          onChange={(value) => dispatch(preferencesChanged({ appearance: value }))}
          options={(['system', 'light', 'dark'] as const).map((value) => ({
            value,
            label: t(`me.appearance_${value}`),
            testID: `appearance-${value}`,
          }))}
        />
      </Section>
      {isChoosingLanguage && <LanguageSheet onClose={() => setChoosingLanguage(false)} />}
    </Screen>
  );
}
