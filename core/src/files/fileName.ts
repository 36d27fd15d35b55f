import { MAX_SETLIST_NAME_LENGTH } from '../setlist/records';
import { sanitizeSingleLineText } from '../text/sanitize';

// Reserved by a file system or in a file URI, or able to reverse how the extension is displayed.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#^[\]{}`\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const FALLBACK_BASE_NAME = 'setlist';

export function createFileName(setlistName: string, extension: string): string {
  const safeName = sanitizeSingleLineText(setlistName, MAX_SETLIST_NAME_LENGTH)
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  const baseName = WINDOWS_DEVICE_NAME.test(safeName) ? `_${safeName}` : safeName;
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}

export function getTitleFromFileName(fileName: string): string {
  return fileName
    .replace(/(\.setlist)?\.[a-z]{2,8}$/i, '')
    .replace(/_+/g, ' ')
    .trim();
}
