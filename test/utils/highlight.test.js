import { matchingLine, splitByMatch } from '../../src/utils/highlight';
import { queryWords } from '../../src/utils/text';

test.each([
  ['Best campsite', 'camp', 'Best [camp]site'],
  ['Le Café', 'cafe', 'Le [Café]'],
  ['Le Cafe\u0301 rouge', 'cafe', 'Le [Café] rouge'],
  ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
  ['🎂 for Ada 🎂', 'ada 🎂', '[🎂] for [Ada] [🎂]'],
  ['ｶﾞﾗｽ', 'ガ', '[ｶﾞ]ﾗｽ'],
])('"%s" searched for "%s" marks %s', (text, query, marked) => {
  const runs = splitByMatch(text, queryWords(query));
  expect(runs.map((run) => (run.matches ? `[${run.text}]` : run.text)).join('')).toBe(marked);
});

test.each([
  ['the line with the match', 'First line\nBy the tent\nLast', 'By the tent'],
  [
    'a long line from near the match',
    'We walked for hours and hours until the tent appeared',
    '…until the tent appeared',
  ],
  ['nothing without a match', 'First line', null],
])('a note’s excerpt is %s', (_, note, excerpt) => {
  expect(matchingLine(note, ['tent'])).toBe(excerpt);
});
