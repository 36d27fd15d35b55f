import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BeatBar } from '../components/beat/BeatBar';
import { StopNotice } from '../components/controls/StopNotice';
import { CalibrationPad } from '../components/settings/CalibrationPad';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { VisualDelaySlider } from '../components/settings/VisualDelaySlider';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Columns } from '../components/ui/Columns';
import { Header } from '../components/ui/Header';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Text } from '../components/ui/Text';
import { useCalibration } from '../hooks/useCalibration';
import { useLayout } from '../hooks/useLayout';
import { useSettingsStore } from '../hooks/useStores';

const BEAT_BAR_HEIGHTS = { phone: 88, tablet: 180 } as const;

export function CalibrationScreen(): ReactElement {
  const { t } = useTranslation();
  const { song, status, isPlaying, tapCount, togglePlayback, recordTap } = useCalibration();
  const delayMs = useSettingsStore((state) => state.settings.visualDelayMs);
  const { isTablet } = useLayout();
  const beatBarHeight = BEAT_BAR_HEIGHTS[isTablet ? 'tablet' : 'phone'];
  const isMeasuring = status === 'measuring';

  const result = (status === 'saved' || status === 'uneven') && (
    <Notice
      testID="calibration-result"
      status={status === 'saved' ? 'success' : 'warning'}
      message={t(`settings.calibration.${status}`, { delayMs })}
    />
  );

  const measureStep = (
    <SettingsGroup title={t('settings.calibration.measureTitle')}>
      <Text variant="small" tone="secondary">
        {t('settings.calibration.measureHint')}
      </Text>
      <Button
        testID="calibration-toggle"
        variant={isPlaying ? 'secondary' : 'main'}
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? t('common.stop') : t('settings.calibration.start')}
        onPress={togglePlayback}
      />
      <StopNotice testIDPrefix="calibration" />
      <CalibrationPad
        isEnabled={isMeasuring}
        tapCount={tapCount}
        onTap={recordTap}
        result={result}
      />
    </SettingsGroup>
  );

  const checkStep = (
    <SettingsGroup title={t('settings.calibration.checkTitle')}>
      <Text variant="small" tone="secondary">
        {t('settings.calibration.checkHint')}
      </Text>
      {isMeasuring ? (
        <Card className="justify-center" style={{ minHeight: beatBarHeight }}>
          <Text variant="small" tone="secondary" className="text-center">
            {t('settings.calibration.beatBarHidden')}
          </Text>
        </Card>
      ) : (
        <BeatBar song={song} source="preview" height={beatBarHeight} />
      )}
      <VisualDelaySlider testID="calibration-visual-delay" />
    </SettingsGroup>
  );

  return (
    <Screen testID="calibration-screen">
      <Header title={t('settings.calibration.title')} />
      <ScrollContent>
        <Columns left={measureStep} right={checkStep} />
      </ScrollContent>
    </Screen>
  );
}
