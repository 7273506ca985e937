import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { LargeTitle } from '@/components/common/LargeTitle';
import { Screen } from '@/components/common/Screen';
import { StorageNotice } from '@/components/common/StorageNotice';
import { AboutGroups } from '@/components/settings/AboutGroups';
import { ChoiceSetting } from '@/components/settings/ChoiceSetting';
import { OfflineMapGroup } from '@/components/settings/OfflineMapGroup';
import { RecentSearchesGroup } from '@/components/settings/RecentSearchesGroup';
import { spacing } from '@/constants/theme';
import { useSettingsStore } from '@/hooks/useStores';
import { LANGUAGES } from '@/models/language';
import { DISPLAY_MODES } from '@/models/settings';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const THEME_CHOICES = ['system', 'light', 'dark'] as const;
const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { goBack } = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { updateSettings, ...settings } = useSettingsStore((state) => state);
  return (
    <Screen>
      <LargeTitle
        title={t('title')}
        trailing={<IconButton icon="close" label={t('common:actions.close')} onPress={goBack} />}
      />
      <ScrollView
        contentContainerStyle={{
          paddingTop: spacing.xs,
          paddingHorizontal: spacing.md,
          paddingBottom: insets.bottom + spacing.lg,
        }}
      >
        <StorageNotice />
        <ChoiceSetting
          title={t('displayMode.title')}
          segments={DISPLAY_MODES.map((value) => ({ value, label: t(`displayMode.${value}`) }))}
          value={settings.displayMode}
          onChange={(displayMode) => updateSettings({ displayMode })}
        />
        <ChoiceSetting
          title={t('theme.title')}
          segments={THEME_CHOICES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
        <ChoiceSetting
          title={t('language.title')}
          segments={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`language.${value}`) }))}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
        <OfflineMapGroup />
        <RecentSearchesGroup />
        <AboutGroups />
      </ScrollView>
    </Screen>
  );
}
