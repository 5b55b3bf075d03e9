import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { ApiError } from '../http/api-error.js';

/**
 * The library's slurs that are refused inside longer words too. Its profanity and the words that
 * gay men use for themselves are allowed, as are its entries that are also a name or an ordinary
 * word: "abo", "abeed", "kike", "negro" and "spastic".
 */
const LIBRARY_SLURS = ['africoon', 'arabush', 'chingchong', 'nigger'];

/**
 * Slurs that the library lacks, or that it also finds inside innocent words. The matcher collapses
 * most doubled letters before it compares, so "nn" is written "n".
 */
const WHOLE_WORD_PATTERNS = [
  'boonga[s]',
  'ching chong',
  'chink[s]',
  'gook[s]',
  'kikes',
  'raghead[s]',
  'retard[s]',
  'retarded',
  'spics',
  'towelhead[s]',
  'tranies',
  'trany',
  'wetback[s]',
];

/** Indonesian, English and French text that the patterns would otherwise match. */
const ALLOWED_TERMS = [
  'ngga',
  'ngger',
  'niggard',
  ...['en', 'de', 'du', 'le', 'un', 'mon'].map((word) => `${word} retard`),
  ...['les', 'des'].map((word) => `${word} retards`),
];

const slurs = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf((phrase) => !LIBRARY_SLURS.includes(phrase.metadata?.originalWord ?? ''))
  .addPhrase((phrase) => {
    for (const word of WHOLE_WORD_PATTERNS) phrase.addPattern(parseRawPattern(`|${word}|`));
    for (const term of ALLOWED_TERMS) phrase.addWhitelistedTerm(term);
    return phrase;
  });

const matcher = new RegExpMatcher({ ...slurs.build(), ...englishRecommendedTransformers });

const INVISIBLE_OR_COMBINING = /[\p{Default_Ignorable_Code_Point}\p{Mark}]/gu;
/** The library reads these as letters, which would hide the start or end of a word. */
const EDGE_PUNCTUATION = /(?<![\p{L}\d])[(/|!]+|[(/|!]+(?![\p{L}\d])/gu;
/** The library maps look-alike letters to Latin ones, which misreads whole words of other scripts. */
const NON_LATIN_WORD = /(?<!\p{L})(?:(?!\p{Script=Latin})\p{L})+(?!\p{L})/gu;

export function containsSlur(text: string): boolean {
  const plainText = text
    .normalize('NFKD')
    .replaceAll(INVISIBLE_OR_COMBINING, '')
    .replaceAll(EDGE_PUNCTUATION, ' ')
    .replaceAll(NON_LATIN_WORD, ' ');
  return matcher.hasMatch(plainText);
}

export function requireAllowedText(parameter: string, text: string): void {
  if (containsSlur(text)) {
    throw new ApiError('text_not_allowed', `${parameter} contains a slur`, { parameter });
  }
}
