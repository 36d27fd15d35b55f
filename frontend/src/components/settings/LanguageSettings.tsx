import { LANGUAGE_SETTINGS, type Language } from '@steady-set/core/settings/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../hooks/useStores';
import { Segments } from '../ui/Segments';
import { SettingsGroup } from './SettingsGroup';

// Never translated, so that users can find their own language from any other.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  it: 'Italiano',
  es: 'Español',
  fr: 'Français',
};

export function LanguageSettings(): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = useSettingsStore((state) => state.settings.language);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const options = LANGUAGE_SETTINGS.map((value) => ({
    value,
    label: value === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[value],
  }));
  return (
    <SettingsGroup title={t('settings.groups.language')}>
      <Segments
        testID="settings-language"
        label={t('settings.groups.language')}
        options={options}
        value={selectedLanguage}
        onChange={(language) => updateSettings({ language })}
      />
    </SettingsGroup>
  );
}
