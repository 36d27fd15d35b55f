import {
  bindKey,
  DEFAULT_KEY_BINDINGS,
  listBoundKeys,
  PEDAL_ACTIONS,
  unbindKey,
  type PedalAction,
} from '@steady-set/core/settings/pedals';
import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getKeyLabel } from '../components/settings/keyLabel';
import { PedalActionRow } from '../components/settings/PedalActionRow';
import { StorageNotice } from '../components/storage/StorageNotice';
import { Button } from '../components/ui/Button';
import { Columns } from '../components/ui/Columns';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Text } from '../components/ui/Text';
import { useKeyHandler } from '../hooks/useKeyHandler';
import { useShowToast } from '../hooks/useShowToast';
import { useSettingsStore } from '../hooks/useStores';

const LEFT_COLUMN_ROW_COUNT = Math.ceil(PEDAL_ACTIONS.length / 2);

export function PedalsScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const bindings = useSettingsStore((state) => state.settings.keyBindings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  // A key is learned in its row and not in a dialog, since an Android dialog takes the key events.
  const [learningAction, setLearningAction] = useState<PedalAction | null>(null);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  useKeyHandler(({ code, type }) => {
    if (type !== 'press') return code in bindings;
    const action = learningAction ?? bindings[code];
    if (!action) return false;

    if (learningAction) {
      updateSettings({ keyBindings: bindKey(bindings, code, learningAction) });
      setLearningAction(null);
    }
    const labels = { key: getKeyLabel(code, t), action: t(`settings.pedals.actions.${action}`) };
    showToast({ status: 'success', message: t('settings.pedals.binding', labels) });
    return true;
  });

  function resetBindings(): void {
    updateSettings({ keyBindings: DEFAULT_KEY_BINDINGS });
    setIsConfirmingReset(false);
  }

  const rows = PEDAL_ACTIONS.map((action) => (
    <PedalActionRow
      key={action}
      action={action}
      keyCodes={listBoundKeys(bindings, action)}
      isLearning={action === learningAction}
      onToggleLearning={() => setLearningAction(action === learningAction ? null : action)}
      onRemoveKey={(keyCode) => updateSettings({ keyBindings: unbindKey(bindings, keyCode) })}
    />
  ));

  return (
    <Screen testID="pedals-screen">
      <Header title={t('settings.pedals.title')} />
      <ScrollContent>
        <StorageNotice />
        <Text variant="small" tone="secondary">
          {t('settings.pedals.instructions')}
        </Text>
        <Columns
          gapClassName="gap-2"
          left={rows.slice(0, LEFT_COLUMN_ROW_COUNT)}
          right={rows.slice(LEFT_COLUMN_ROW_COUNT)}
        />
        <Button
          testID="pedals-reset"
          variant="secondary"
          label={t('settings.pedals.reset')}
          disabled={isEqual(bindings, DEFAULT_KEY_BINDINGS)}
          onPress={() => setIsConfirmingReset(true)}
          className="self-center"
        />
      </ScrollContent>
      <ConfirmDialog
        title={t('settings.pedals.reset')}
        message={t('settings.pedals.resetMessage')}
        confirmLabel={t('settings.pedals.resetConfirm')}
        isVisible={isConfirmingReset}
        onConfirm={resetBindings}
        onClose={() => setIsConfirmingReset(false)}
      />
    </Screen>
  );
}
