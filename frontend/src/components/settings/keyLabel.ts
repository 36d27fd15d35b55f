import type { TFunction } from 'i18next';

const TRANSLATED_KEYS = [
  'Space',
  'Enter',
  'PageUp',
  'PageDown',
  'ArrowLeft',
  'ArrowRight',
  'ArrowUp',
  'ArrowDown',
] as const;

export function getKeyLabel(keyCode: string, t: TFunction): string {
  const translatedKey = TRANSLATED_KEYS.find((key) => key === keyCode);
  if (translatedKey) return t(`settings.pedals.keys.${translatedKey}`);
  if (/^\d+$/.test(keyCode)) return t('settings.pedals.numberedKey', { keyCode });
  return keyCode.replace(/^(Key|Digit)/, '');
}
