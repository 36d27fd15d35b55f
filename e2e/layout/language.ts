import { readFileSync } from 'node:fs';

import { USER_TEXTS } from './userData';

export const LANGUAGES = ['es', 'it', 'fr', 'en'];

const LANGUAGE_NEUTRAL_TEXT = 'Steady Set English Italiano Español Français';

function listWords(text) {
  return text.toLowerCase().match(/\{\{|\p{L}{3,}(\.\p{L}+)*/gu) ?? [];
}

function listMessages(node) {
  return typeof node === 'string' ? [node] : Object.values(node).flatMap(listMessages);
}

function listMonthNames(language) {
  const dates = Array.from({ length: 12 }, (_, monthIndex) => new Date(2027, monthIndex));
  return dates.flatMap((date) =>
    ['short', 'long'].map((month) => date.toLocaleString(language, { month })),
  );
}

function readVocabulary(language) {
  const fileUrl = new URL(`../../frontend/assets/locales/${language}.json`, import.meta.url);
  const messages = listMessages(JSON.parse(readFileSync(fileUrl))).map((message) =>
    message.replaceAll(/{{.*?}}/g, ' '),
  );
  const texts = [...messages, ...listMonthNames(language), LANGUAGE_NEUTRAL_TEXT];
  return new Set(texts.flatMap(listWords));
}

const VOCABULARIES = Object.fromEntries(
  LANGUAGES.map((language) => [language, readVocabulary(language)]),
);
const USER_WORDS = USER_TEXTS.flatMap(listWords);

/** Changes the system language and returns to the app, which keeps its screen and its dialogs. */
export function setSystemLanguage(page, language) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(navigator, 'languages', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    [language],
  );
}

/** Finds raw keys, unfilled placeholders and text of another language, shown or spoken. */
export async function findUntranslatedWords(page, language) {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label], [placeholder]')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [element.ariaLabel, element.placeholder]);
    return [document.body.innerText, ...labels].join(' ');
  });
  return [...new Set(listWords(text))]
    .filter((word) => !VOCABULARIES[language].has(word))
    .filter((word) => !USER_WORDS.some((userWord) => word.startsWith(userWord)))
    .map((word) => `"${word}" is not translated`);
}
