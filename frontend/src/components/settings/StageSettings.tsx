import { useNavigation } from '@react-navigation/native';
import { FLASH_LEVELS } from '@steady-set/core/settings/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../hooks/useStores';
import { ListRow } from '../ui/ListRow';
import { SegmentsField } from '../ui/SegmentsField';
import { SwitchRow } from '../ui/SwitchRow';
import { SettingsGroup } from './SettingsGroup';

export function StageSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings, updateSettings } = useSettingsStore((state) => state);
  return (
    <SettingsGroup title={t('settings.groups.stage')}>
      <SegmentsField
        testID="settings-flash"
        label={t('settings.flash')}
        options={FLASH_LEVELS.map((value) => ({
          value,
          label: t(`settings.flashLevels.${value}`),
        }))}
        value={settings.flash}
        onChange={(flash) => updateSettings({ flash })}
      />
      <SwitchRow
        testID="settings-keep-awake"
        label={t('settings.keepAwake')}
        hint={t('settings.keepAwakeHint')}
        value={settings.keepAwake}
        onChange={(keepAwake) => updateSettings({ keepAwake })}
      />
      <SwitchRow
        testID="settings-haptic-beat"
        label={t('settings.hapticBeat')}
        hint={t('settings.hapticBeatHint')}
        value={settings.hapticBeat}
        onChange={(hapticBeat) => updateSettings({ hapticBeat })}
      />
      <ListRow
        testID="open-pedals"
        icon="footsteps-outline"
        trailingIcon="chevron-forward"
        label={t('settings.pedals.title')}
        detail={t('settings.pedals.summary')}
        onPress={() => navigation.navigate('Pedals')}
      />
    </SettingsGroup>
  );
}
