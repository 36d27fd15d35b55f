import { useNavigation } from '@react-navigation/native';
import { CHANNEL_ROUTINGS } from '@steady-set/core/settings/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../hooks/useStores';
import { ListRow } from '../ui/ListRow';
import { SegmentsField } from '../ui/SegmentsField';
import { SettingsGroup } from './SettingsGroup';
import { VisualDelaySlider } from './VisualDelaySlider';

export function MonitoringSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routing = useSettingsStore((state) => state.settings.channelRouting);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <SettingsGroup title={t('settings.groups.monitoring')}>
      <SegmentsField
        testID="settings-routing"
        label={t('settings.channels')}
        hint={t(`settings.routingHints.${routing}`)}
        options={CHANNEL_ROUTINGS.map((value) => ({
          value,
          label: t(`settings.routings.${value}`),
        }))}
        value={routing}
        onChange={(channelRouting) => updateSettings({ channelRouting })}
      />
      <VisualDelaySlider testID="settings-visual-delay" />
      <ListRow
        testID="open-calibration"
        icon="bluetooth-outline"
        trailingIcon="chevron-forward"
        label={t('settings.calibration.title')}
        detail={t('settings.calibration.summary')}
        onPress={() => navigation.navigate('Calibration')}
      />
    </SettingsGroup>
  );
}
