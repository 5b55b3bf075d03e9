import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { ApiError } from '../http/api-error.js';

/** The library's slurs. Its profanity, and the words that gay men use for themselves, are allowed. */
const REFUSED_WORDS = new Set([
  'abeed',
  'abo',
  'africoon',
  'arabush',
  'boonga',
  'chingchong',
  'chink',
  'kike',
  'negro',
  'nigger',
  'retard',
  'spastic',
  'tranny',
]);

const slurs = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf((phrase) => !REFUSED_WORDS.has(phrase.metadata?.originalWord ?? ''));

const matcher = new RegExpMatcher({ ...slurs.build(), ...englishRecommendedTransformers });

export function requireAllowedText(parameter: string, text: string): void {
  if (matcher.hasMatch(text)) {
    throw new ApiError('text_not_allowed', `${parameter} contains a slur`, { parameter });
  }
}
