// The text that people write around a list, in English, Italian, Spanish and French. Words are
// listed after `foldText`. Song titles use the same words, so a message takes several signals.
import { foldText } from '../../text/sanitize';
import { MAX_PARSED_TEXT_LENGTH } from '../limits';
import { getFraction } from '../statistics';
import { hasTitleHint, WEEKDAY_SOURCE } from './headings';

function createWordPattern(...sources: string[]): RegExp {
  return new RegExp(String.raw`\b(?:${sources.join('|')})\b`);
}

const COURTESY = createWordPattern(
  'hi(?:ya)?|hey|hello|dear|^(?:good )?(?:morning|evening)|thanks|thank you|thx|cheers|best(?: wishes|(?=,))|see (?:you|ya|u)|ok(?:ay)?',
  'ciao|buongiorno|buonasera|buona (?:serata|giornata)|grazie|saluti|abbraccio|ci (?:vediamo|sentiamo|si vede)',
  'hola|buen[ao]s(?: dias| tardes| noches)?|gracias|saludos?|abrazos?|besos|nos vemos|hasta',
  'salut|bonjour|bonsoir|coucou|bonne (?:soiree|journee)|bon week-?end|merci|bises|bisous|on se voit',
  `a (?:presto|dopo|domani|stasera|bientot|plus|demain|ce soir|${WEEKDAY_SOURCE})`,
);
const ADDRESSEE = createWordPattern(
  'guys|lads|folks|team|everyone|anyone|all(?=[,!.]|$)',
  'raga(?:zz[ie])?|tutti|chic[oa]s|gente|equipo|todos|les (?:gars|amis)|tous|tout le monde',
);
const APPOINTMENT = createWordPattern(
  WEEKDAY_SOURCE,
  'tomorrow|tonight|soon|later|domani|stasera|manana|luego|pronto|demain|ce soir',
  String.raw`(?:at|alle|las) \d+|\d+ ?(?:[ap]m|h\d*)`,
);
const FILLER = createWordPattern(
  'a|e|y|et|and|el|un|so|all|then|there|x+|many|mille|muchas|beaucoup',
);
/** Rare in a title, so each of these is enough on its own. */
const STOCK_PHRASE = createWordPattern(
  "let (?:me|us) know|here(?:['’]?s| is| are) (?:the|an?|my|our|what)|here you go|(?:can|shall) we (?:do|add|play|try)|sounds good|what do you think|regards|pls|(?<!^)please(?=\\W*$)",
  'fatemi sapere|ecco (?:la|le|i)|vi (?:mando|giro)|ricordate(?:vi)?|portate|per favore',
  'me avis[ae]n|avisad(?:me)?|decidme|(?:os|les) (?:paso|mando|dejo)|aqui (?:van?|teneis)|traed|por ?fa(?:vor)?',
  "dites-moi|voici l[ae]s?|je vous envoie|n['’]oubliez pas|pensez a|cordialement|s[vt]p",
  '^(?:thanks|cheers|grazie|saluti|gracias|saludos|un abrazo|merci|bises)(?: x+)?$',
);
/** A mail's header or footer, a detail of the gig, or a phone number. */
const NEVER_A_SONG = new RegExp(
  [
    '^(?:sent from my|inviato da|enviado desde|envoye de(?:puis)? mon) ',
    '^(?:from|to|cc|sent|subject|oggetto|asunto|objet|p\\.?[sd]\\.?) ?: ',
    '^(?:venue|address|date|fee|dress code|locale|luogo|data|cachet?|lugar|fecha|lieu|adresse) ?: ',
    String.raw`\w@[a-z][\w-]*\.[a-z]|^[+0][\d .]{9,}$`,
  ].join('|'),
);
const MIN_SENTENCE_WORD_COUNT = 4;
const MIN_UNPUNCTUATED_WORD_COUNT = 7;
const MIN_SIGNAL_COUNTS = { outside: 2, edge: 3 };

/** True for "Thanks", "See you all tomorrow" or "Hi band,", but not for "Thanks for the Ride". */
function isSalutation(foldedText: string): boolean {
  // On their own, these two are more often songs.
  if (!COURTESY.test(foldedText) || /^(hello|thank you)$/.test(foldedText)) return false;
  const remainder = [COURTESY, ADDRESSEE, APPOINTMENT, FILLER].reduce(
    (text, pattern) => text.split(pattern).join(''),
    foldedText,
  );
  return /[,:]$/.test(remainder) || !/[a-z]/.test(remainder);
}

function isTitleCase(words: readonly string[]): boolean {
  // A sentence also capitalizes its first word and its weekdays.
  const laterWords = words.slice(1).filter((word) => !/day\b/.test(word));
  return getFraction(laterWords, (word) => /^[A-Z]/.test(word)) >= 0.5;
}

function countSignals(foldedText: string, wordCount: number): number {
  const endsSentence = /(?:!|[^.]{2}\.)$/.test(foldedText);
  return [
    ...[COURTESY, ADDRESSEE, APPOINTMENT].map((pattern) => pattern.test(foldedText)),
    isSalutation(foldedText),
    endsSentence || /! |[?,]$/.test(foldedText),
    wordCount >= (endsSentence ? MIN_SENTENCE_WORD_COUNT : MIN_UNPUNCTUATED_WORD_COUNT),
  ].filter(Boolean).length;
}

/** `outside` lacks the songs' form or is set apart; `edge` is only near the start or the end. */
export type LinePosition = 'outside' | 'edge' | 'inside';

/** True for a greeting, a sign-off or a remark, such as "See you all at 7!". */
export function isMessage(fullText: string, position: LinePosition): boolean {
  const text = fullText.slice(0, MAX_PARSED_TEXT_LENGTH);
  const foldedText = foldText(text);
  if (NEVER_A_SONG.test(foldedText)) return true;
  if (position === 'inside') return false;
  // The artist after a dash does not make a title a sentence.
  const words = text.split(/ [-–—] /)[0]!.split(' ');
  if (STOCK_PHRASE.test(foldedText) && !isTitleCase(words)) return true;
  const extraSignalCount = isTitleCase(words) || hasTitleHint(text) ? 1 : 0;
  return countSignals(foldedText, words.length) >= MIN_SIGNAL_COUNTS[position] + extraSignalCount;
}

/** True when `text` is the sender's name under a sign-off such as "Cheers,". */
export function isSenderName(text: string, previousMessage: string): boolean {
  const isSignOff = previousMessage.endsWith(',') || isSalutation(foldText(previousMessage));
  return isSignOff && text.split(' ').length <= 2;
}
