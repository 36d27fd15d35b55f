import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';

interface ImportFooterProps {
  confirmLabel: string;
  canConfirm: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportFooter({
  confirmLabel,
  canConfirm,
  onConfirm,
  onCancel,
}: ImportFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="border-t border-divider px-4 py-2">
      <View className="w-full max-w-[480px] flex-row gap-3 self-center">
        <Button
          testID="import-cancel"
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
          className="min-w-[30%]"
        />
        <Button
          testID="import-confirm"
          label={confirmLabel}
          disabled={!canConfirm}
          onPress={onConfirm}
          className="flex-1"
        />
      </View>
    </View>
  );
}
