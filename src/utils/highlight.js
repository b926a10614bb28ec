import { fold } from './text';

// A character with the marks that follow it, half-width Japanese voicing marks included.
const LETTER = /[^][\p{M}\uff9e\uff9f]*/gu;
const EXCERPT_LEAD = 16;

/** Cuts `text` into runs of `{ text, matches }`, by where the folded `words` occur in it. */
export function splitByMatch(text, words) {
  const letters = text.normalize('NFC').match(LETTER) ?? [];
  const foldedLetters = letters.map(fold);
  const folded = foldedLetters.join('');
  // Folding changes lengths (ß to ss), so each folded position remembers its letter.
  const letterAt = foldedLetters.flatMap((part, index) => Array(part.length).fill(index));

  const matched = new Set();
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1)) {
      letterAt.slice(at, at + word.length).forEach((index) => matched.add(index));
    }
  }

  const runs = [];
  letters.forEach((letter, index) => {
    const matches = matched.has(index);
    if (runs.at(-1)?.matches === matches) runs.at(-1).text += letter;
    else runs.push({ text: letter, matches });
  });
  return runs;
}

/** The first line of `text` that holds one of `words`, from just before it. Null if none does. */
export function matchingLine(text, words) {
  const line = text.split('\n').find((each) => words.some((word) => fold(each).includes(word)));
  if (!line) return null;

  const [first, ...rest] = splitByMatch(line.trim(), words);
  const lead = Array.from(first.text);
  if (first.matches || lead.length <= EXCERPT_LEAD) return line.trim();
  const shortLead = lead
    .slice(-EXCERPT_LEAD)
    .join('')
    .replace(/^\S*\s/, '');
  return `…${shortLead}${rest.map((run) => run.text).join('')}`;
}
