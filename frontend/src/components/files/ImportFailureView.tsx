import type { ImportFailure } from '@steady-set/core/files/importResult';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { useFileActions } from '../../hooks/useFileActions';
import { useStores } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { useFailureText } from './useFailureText';

interface ImportFailureViewProps {
  failure: ImportFailure;
  fileName: string;
  onCancel: () => void;
}

export function ImportFailureView({
  failure,
  fileName,
  onCancel,
}: ImportFailureViewProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useStores();
  const { importFiles, isBusy } = useFileActions();
  const getFailureText = useFailureText();
  const isPlainText = failure.cause === 'plainText';
  return (
    <ScrollContent>
      <EmptyState
        icon="alert-circle-outline"
        title={t('files.failure.title')}
        hint={getFailureText(failure)}
      >
        {fileName !== '' && (
          <Text
            variant="control"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="mb-2 text-center"
          >
            {fileName}
          </Text>
        )}
        {isPlainText && (
          <Button
            testID="import-as-list"
            label={t('files.failure.readAsList')}
            onPress={files.getState().readCurrentAsList}
          />
        )}
        <Button
          testID="import-pick-again"
          variant={isPlainText ? 'secondary' : 'main'}
          label={t('files.failure.pickAgain')}
          isBusy={isBusy}
          onPress={importFiles}
        />
        <Button
          testID="import-cancel"
          variant="link"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </EmptyState>
    </ScrollContent>
  );
}
