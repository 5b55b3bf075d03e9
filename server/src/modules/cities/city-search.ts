import { getElement } from '../../utils/arrays.js';
import { matchArea, type AreaMatch } from './area-match.js';
import { getCityTable, getRegionAt } from './city-table.js';
import type { NameKind } from './data-files.js';
import { visitNameMatches } from './name-index.js';
import { createSearchKeys, splitIntoWords, transliterateText } from './search-keys.js';

const RESULT_LIMIT = 20;
const MAX_WORD_COUNT = 12;
/** Before a region, a shorter name must be complete: "San Fran, CA" matches, "Sa, CA" does not. */
const MIN_PREFIX_LENGTH_BEFORE_AREA = 6;

// A city's score is its population times the weights of the match. So "Porto" ranks Porto above
// the larger Porto Alegre, while "Par" ranks Paris above the village of Par.
const EXACT_WEIGHTS: Record<NameKind, number> = { primary: 30, alternate: 2, area: 0.05 };
const PREFIX_WEIGHTS: Record<NameKind, number> = { primary: 1, alternate: 0.03, area: 0 };
const AREA_WEIGHTS: Record<AreaMatch, number> = { exact: 1, prefix: 0.02, none: 0 };

interface Match {
  cityIndex: number;
  score: number;
}

/** Keeps the best `RESULT_LIMIT` cities, each at its highest score, in descending order. */
function addMatch(matches: Match[], cityIndex: number, score: number): void {
  if (score <= (matches[RESULT_LIMIT - 1]?.score ?? 0)) return;
  const existingMatch = matches.find((match) => match.cityIndex === cityIndex);
  if (existingMatch) existingMatch.score = Math.max(existingMatch.score, score);
  else matches.push({ cityIndex, score });
  matches.sort((left, right) => right.score - left.score).splice(RESULT_LIMIT);
}

interface Query {
  nameKey: string;
  areaKey: string;
  includesPrefixes: boolean;
}

function findMatches(queries: Query[]): Match[] {
  const { populations } = getCityTable();
  const matches: Match[] = [];
  for (const { nameKey, areaKey, includesPrefixes } of queries) {
    visitNameMatches(nameKey, includesPrefixes, (cityIndex, kind, isExact) => {
      const nameWeight = isExact ? EXACT_WEIGHTS[kind] : PREFIX_WEIGHTS[kind];
      const areaWeight = areaKey ? AREA_WEIGHTS[matchArea(getRegionAt(cityIndex), areaKey)] : 1;
      addMatch(matches, cityIndex, getElement(populations, cityIndex) * nameWeight * areaWeight);
    });
  }
  return matches;
}

/** Reads the words as a name followed by an optional area, at every possible boundary. */
function createQueries(words: string[], allowsPrefixes: boolean): Query[] {
  return words.flatMap((_word, lastNameIndex) => {
    const areaKey = words.slice(lastNameIndex + 1).join('');
    return createSearchKeys(words.slice(0, lastNameIndex + 1)).map((nameKey) => ({
      nameKey,
      areaKey,
      includesPrefixes:
        allowsPrefixes && (areaKey === '' || nameKey.length >= MIN_PREFIX_LENGTH_BEFORE_AREA),
    }));
  });
}

/**
 * Returns city indexes, best first. When nothing matches, it tries the Latin transliteration, and
 * then drops trailing words, which may be a postal code or a region in another language.
 */
export function searchCityIndexes(text: string): number[] {
  const words = splitIntoWords(text).slice(0, MAX_WORD_COUNT);
  const latinWords = splitIntoWords(transliterateText(text));
  const spellings = latinWords.join() === words.join() ? [words] : [words, latinWords];
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    for (const spelling of spellings) {
      const isWholeText = wordCount === words.length;
      const matches = findMatches(createQueries(spelling.slice(0, wordCount), isWholeText));
      if (matches.length > 0) return matches.map((match) => match.cityIndex);
    }
  }
  return [];
}
