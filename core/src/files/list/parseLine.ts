import { MAX_PARSED_TEXT_LENGTH } from '../limits';
import { isSetHeading } from '../table/headings';
import { removeMarkdownSpans } from '../table/markdown';

// Direction marks, zero-width spaces and word joiners, which chat apps insert.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const FIXED_WIDTH_SPACES = /[\u00A0\u2000-\u200A\u202F\u3000]/g;

const DATE = String.raw`\d{1,4}[./-]\d\d?(?:[./-]\d{2,4})?`;
const TIME = String.raw`\d\d?:\d\d(?::\d\d)?(?: ?[ap]\.? ?m\.?)?`;
const TIMESTAMP = `(?:${DATE},? (?:à )?${TIME}|${TIME},? ${DATE})`;
/** "[9/1/27, 18:03] Sam: ", "9/1/27, 18:03 - Sam: " or a whole line "Sam, [9.1.27 18:03]". */
const CHAT_PREFIX = new RegExp(
  String.raw`^(?:\[${TIMESTAMP}\]|${TIMESTAMP} -) [^:]{1,40}: ?|^[^,]{1,40}, \[${TIMESTAMP}\]:?$`,
  'i',
);

/** What a chat export adds: "<This message was edited>" or "<Media omitted>". */
const CHAT_ANNOTATION = /<[^<>]*\b(?:message|messaggio|mensaje|m[eé]dias?|multimedia)\b[^<>]*>$/i;

// Symbols and emoji, without the notes and accidentals U+2669-266F and the arrow U+27A1.
const EMOJI = String.raw`(?:[\u2300-\u23FF\u25A0-\u2668\u266B\u266C\u2670-\u2793\u2B00-\u2BFF\uD83C-\uD83E][\uDC00-\uDFFF]?[\uFE0F\u200D]*)`;
const LEADING_BULLET = new RegExp(
  String.raw`^(?:${EMOJI}|[•·‣⁃→⇒➔➜➡➤\uF0A7\uF0B7]\uFE0F?|[♩♪](?! ?[.=\d])|\[[ xX]?\]|[-=]*>\s|[*+]\s|[-–—](?![-–—]))\s*`,
);
const TRAILING_EMOJI = new RegExp(String.raw`(?:\s{0,2}${EMOJI}){1,12}$`);
const INNER_EMOJI = new RegExp(String.raw`\s(?:${EMOJI})+(?=\s+[-–—([\d])`, 'g');
/** Forms that are never the start of a title: "1.", "2)", "(3)", "a)", "#4:", a keycap or "⑤". */
const LEADING_NUMBER =
  /^(?:\d{1,4}(?:\.-|\.\)| ?\)|[°º]\.?\s|\.\s|\.(?![\d.])|\/\s)|[([][0-2]?\d[)\]]|[a-z]\)|#\d{1,3}[.:)]|(?:\d\uFE0F?\u20E3)+|[\u2460-\u2473])\s*(?:[-–—]\s+)?/;
const EMPHASIS = /(^|\s)(\*{1,3}|_{1,2}|`)([^\s*_](?:.*?\S)?)\2(?=$|[\s:,.])/g;
const RULE = /^[-=*_~#`.–—─━═\s]+$/;
const FRAME = '-=*_~–—─━═';
const FRAMED_TEXT = new RegExp(`^[${FRAME}]{2,}(?![${FRAME}])(.*[^${FRAME}])[${FRAME}]{2,}$`);

export interface Line {
  lineNumber: number;
  /** Without markers and markup. Empty for a rule or a chat header. */
  text: string;
  indent: number;
  marker: 'number' | 'bullet' | null;
  /** The text of a `number` marker, such as "1. ". */
  numbering?: string;
  /** `heading` is a Markdown heading or text between rules; the others wrap the whole text. */
  style: 'heading' | 'emphasis' | 'strikethrough' | null;
}

function removeBullets(text: string): string {
  const remainder = text.replace(LEADING_BULLET, '');
  return remainder === text ? text : removeBullets(remainder);
}

/** Separates a line's text from its chat prefix, list marker, emoji and Markdown. */
export function parseLine(rawLine: string, lineNumber: number): Line {
  const message = rawLine
    .slice(0, MAX_PARSED_TEXT_LENGTH)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FIXED_WIDTH_SPACES, ' ')
    .replace(CHAT_PREFIX, '')
    .replace(CHAT_ANNOTATION, '');
  const indent = message.length - message.trimStart().length;
  if (RULE.test(message)) return { lineNumber, text: '', indent, marker: null, style: null };

  const styledText = message.trim();
  const headingText = (/^#{1,6}\s+(.+)/.exec(styledText) ?? FRAMED_TEXT.exec(styledText))?.[1];
  const isBold = /^(\*{2,3}|__)[^\s*_].*[^\s*_]\1$/.test(styledText);
  const isHeading = headingText !== undefined && !isBold;
  const bodyText = isHeading ? headingText.trim() : styledText;
  const markedText = removeMarkdownSpans(bodyText.replace(EMPHASIS, '$1$3'));
  const numberedText = removeBullets(markedText);
  const isOrdinalHeading = /^\d\.?[°º]/.test(numberedText) && isSetHeading(numberedText);
  const unnumberedText = isOrdinalHeading ? numberedText : numberedText.replace(LEADING_NUMBER, '');
  const text = removeBullets(unnumberedText).replace(TRAILING_EMOJI, '').replace(INNER_EMOJI, '');
  const struckText = /^~{1,2}([^\s~].*?)~{1,2}$/.exec(isHeading ? styledText : text)?.[1];

  const line: Line = { lineNumber, text: struckText ?? text, indent, marker: null, style: null };
  if (numberedText !== markedText) line.marker = 'bullet';
  if (unnumberedText !== numberedText) {
    line.marker = 'number';
    line.numbering = numberedText.slice(0, -unnumberedText.length);
  }
  if (/^([*_]).*\1:?$/.test(styledText) && line.marker === null) line.style = 'emphasis';
  if (isHeading) line.style = 'heading';
  if (struckText) line.style = 'strikethrough';
  return line;
}
