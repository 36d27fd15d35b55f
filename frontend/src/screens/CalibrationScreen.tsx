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
import { useSettingsStore } from '../hooks/useStores';

const BEAT_BAR_HEIGHT = 88;

export function CalibrationScreen(): ReactElement {
  const { t } = useTranslation();
  const { song, status, isPlaying, tapCount, togglePlayback, recordTap } = useCalibration();
  const delayMs = useSettingsStore((state) => state.settings.visualDelayMs);
  const isMeasuring = status === 'measuring';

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
      <CalibrationPad isEnabled={isMeasuring} tapCount={tapCount} onTap={recordTap} />
      <StopNotice testIDPrefix="calibration" />
      {status === 'saved' && (
        <Notice
          testID="calibration-result"
          status="success"
          message={t('settings.calibration.saved', { delayMs })}
        />
      )}
      {status === 'uneven' && (
        <Notice
          testID="calibration-result"
          status="warning"
          message={t('settings.calibration.uneven')}
        />
      )}
    </SettingsGroup>
  );

  const checkStep = (
    <SettingsGroup title={t('settings.calibration.checkTitle')}>
      <Text variant="small" tone="secondary">
        {t('settings.calibration.checkHint')}
      </Text>
      {isMeasuring ? (
        <Card className="justify-center" style={{ minHeight: BEAT_BAR_HEIGHT }}>
          <Text variant="small" tone="secondary" className="text-center">
            {t('settings.calibration.beatBarHidden')}
          </Text>
        </Card>
      ) : (
        <BeatBar song={song} source="preview" height={BEAT_BAR_HEIGHT} />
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
