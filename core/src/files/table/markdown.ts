const LINK = /\[([^[\]\n]+)\]\(([^()\s]+)\)/g;
const BOLD = /(?<!\w)\*\*([^*|\n]+)\*\*/g;

/** Keeps the text of links and bold spans. "[Live](96)" is not a link: its target has no letter. */
export function removeMarkdownSpans(text: string): string {
  return text
    .replace(LINK, (link, label: string, target: string) =>
      /[./#][a-z]/i.test(target) ? label : link,
    )
    .replace(BOLD, '$1');
}
