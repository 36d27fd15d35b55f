import { hasHits } from '@steady-set/core/rhythm/pattern';
import { getStepsPerBar, SIGNATURES, type Signature } from '@steady-set/core/rhythm/signature';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Segments } from '../ui/Segments';
import type { SongControlProps } from './types';

const OPTIONS = SIGNATURES.map((signature) => ({ value: signature, label: signature }));

type SignatureControlProps = SongControlProps<'signature' | 'pattern'>;

/** The pattern changes on each Next and cell toggle, but only its length and emptiness matter. */
function arePropsEqual(previous: SignatureControlProps, next: SignatureControlProps): boolean {
  return (
    previous.onChange === next.onChange &&
    previous.testIDPrefix === next.testIDPrefix &&
    previous.song.signature === next.song.signature &&
    previous.song.pattern.stepsPerBar === next.song.pattern.stepsPerBar &&
    hasHits(previous.song.pattern) === hasHits(next.song.pattern)
  );
}

/** Asks for confirmation before a change that resizes a pattern with hits. */
export const SignatureControl = memo(function SignatureControl({
  song,
  onChange,
  testIDPrefix,
}: SignatureControlProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [pendingSignature, setPendingSignature] = useState(song.signature);
  const isTruncation = getStepsPerBar(pendingSignature) < song.pattern.stepsPerBar;

  function selectSignature(signature: Signature): void {
    const isResize = getStepsPerBar(signature) !== song.pattern.stepsPerBar;
    if (isResize && hasHits(song.pattern)) {
      setPendingSignature(signature);
      setIsConfirming(true);
    } else {
      onChange({ signature });
    }
  }

  function confirmResize(): void {
    setIsConfirming(false);
    onChange({ signature: pendingSignature });
  }

  return (
    <>
      <Segments
        testID={`${testIDPrefix}-signature`}
        label={t('stage.signature')}
        options={OPTIONS}
        value={song.signature}
        onChange={selectSignature}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('stage.resize.title', { signature: pendingSignature })}
        message={isTruncation ? t('stage.resize.truncate') : t('stage.resize.pad')}
        confirmLabel={t('stage.resize.confirm')}
        onConfirm={confirmResize}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}, arePropsEqual);
