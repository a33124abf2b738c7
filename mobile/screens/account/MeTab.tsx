import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountSection } from './AccountSection';
import { LanguageSheet } from './LanguageSheet';
import { ProfileCard } from './ProfileCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { currentLanguage } from '@/lib/i18n';
import { goTo } from '@/lib/navigation';
import { LANGUAGE_NAMES } from '@/locales/languageNames';
import { DataSection } from '@/screens/replica/DataSection';
import { refreshProfile } from '@/slices/accountListeners';
import { preferencesChanged } from '@/slices/preferencesSlice';

export function MeTab(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(({ preferences }) => preferences.appearance);
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);
  const { user } = useAccount();
  useFocusEffect(useCallback(() => void dispatch(refreshProfile()), [dispatch]));
  return (
    <Screen tab title={t('common.tab_me')}>
      <ProfileCard />
      <View style={{ gap: SPACE.s }}>
        <MenuRow
          icon="time"
          title={t('account.history')}
          onPress={() => goTo('/match')}
          testID="open-history"
        />
        <MenuRow
          icon="people"
          title={t('account.partners')}
          detail={t('account.partnersDetail')}
          onPress={() => goTo('/partners')}
          testID="open-partners"
        />
        {user && (
          <MenuRow
            icon="ban"
            title={t('account.blocked')}
            onPress={() => goTo('/blocked')}
            testID="open-blocked"
          />
        )}
        {user?.isModerator && (
          <MenuRow
            icon="shield-checkmark"
            title={t('account.moderation')}
            onPress={() => goTo('/moderation')}
            testID="open-moderation"
          />
        )}
      </View>
      <Section title={t('account.settings')}>
        <MenuRow
          icon="language"
          title={t('account.language')}
          detail={LANGUAGE_NAMES[currentLanguage()]}
          onPress={() => setChoosingLanguage(true)}
          testID="open-language"
        />
        <Segmented
          label={t('account.appearance')}
          value={appearance}
          onChange={(value) => dispatch(preferencesChanged({ appearance: value }))}
          options={(['system', 'light', 'dark'] as const).map((value) => ({
            value,
            label: t(`account.appearance_${value}`),
            testID: `appearance-${value}`,
          }))}
        />
      </Section>
      <DataSection />
      {user && <AccountSection />}
      {isChoosingLanguage && <LanguageSheet onClose={() => setChoosingLanguage(false)} />}
    </Screen>
  );
}
