import type { PedalAction } from '@steady-set/core/settings/pedals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getKeyLabel } from './keyLabel';

interface PedalActionRowProps {
  action: PedalAction;
  keyCodes: readonly string[];
  isLearning: boolean;
  onToggleLearning: () => void;
  onRemoveKey: (keyCode: string) => void;
}

export function PedalActionRow({
  action,
  keyCodes,
  isLearning,
  onToggleLearning,
  onRemoveKey,
}: PedalActionRowProps): ReactElement {
  const { t } = useTranslation();
  const actionLabel = t(`settings.pedals.actions.${action}`);
  return (
    <View
      testID={`pedal-row-${action}`}
      className={`gap-2 rounded-card border bg-card py-2 pl-4 pr-2 ${isLearning ? 'border-accent' : 'border-card'}`}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="row" className="shrink">
            {actionLabel}
          </Text>
          {keyCodes.length > 0 && (
            <View className="shrink flex-row flex-wrap gap-2">
              {keyCodes.map((keyCode) => (
                <Touchable
                  key={keyCode}
                  aria-label={t('settings.pedals.removeKey', { key: getKeyLabel(keyCode, t) })}
                  onPress={() => onRemoveKey(keyCode)}
                  className="min-h-touch min-w-touch flex-row items-center gap-1 rounded-input bg-raised px-2.5"
                >
                  <Text variant="control" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                    {getKeyLabel(keyCode, t)}
                  </Text>
                  <Icon name="close" size={14} color="secondary" />
                </Touchable>
              ))}
            </View>
          )}
        </View>
        <IconButton
          icon={isLearning ? 'close-circle' : 'add-circle-outline'}
          size={28}
          color="accent"
          label={
            isLearning ? t('common.cancel') : t('settings.pedals.addKey', { action: actionLabel })
          }
          onPress={onToggleLearning}
        />
      </View>
      {isLearning && (
        <Text role="alert" variant="notice" tone="accent" className="pb-2">
          {t('settings.pedals.prompt')}
        </Text>
      )}
    </View>
  );
}
