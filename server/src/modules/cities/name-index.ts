import { findLowerBound, getElement } from '../../utils/arrays.js';
import { createLazyGetter } from '../../utils/lazy.js';
import {
  NAME_INDEX_URL,
  nameKinds,
  readCompressedJson,
  type NameIndexFile,
  type NameKind,
} from './data-files.js';

const LAST_CODE_UNIT = '\uffff';

const getNameIndex = createLazyGetter(() => {
  const file = readCompressedJson<NameIndexFile>(NAME_INDEX_URL);
  const keyOffsets = new Uint32Array(file.keyLengths.length + 1);
  file.keyLengths.forEach((keyLength, entryIndex) => {
    keyOffsets[entryIndex + 1] = getElement(keyOffsets, entryIndex) + keyLength;
  });
  return {
    keys: file.keys,
    keyOffsets,
    cityIndexes: new Uint32Array(file.cityIndexes),
    kindIndexes: new Uint8Array(file.kindIndexes),
  };
});

/** Calls `visit` for each entry whose key equals `key` or, with `includesPrefixes`, starts with it. */
export function visitNameMatches(
  key: string,
  includesPrefixes: boolean,
  visit: (cityIndex: number, kind: NameKind, isExact: boolean) => void,
): void {
  const { keys, keyOffsets, cityIndexes, kindIndexes } = getNameIndex();
  const findEntry = (isBefore: (entryKey: string) => boolean) =>
    findLowerBound(cityIndexes.length, (index) =>
      isBefore(keys.slice(keyOffsets[index], keyOffsets[index + 1])),
    );

  const start = findEntry((entryKey) => entryKey < key);
  const exactEnd = findEntry((entryKey) => entryKey <= key);
  const end = includesPrefixes
    ? findEntry((entryKey) => entryKey < key + LAST_CODE_UNIT)
    : exactEnd;
  for (let index = start; index < end; index += 1) {
    const kind = getElement(nameKinds, getElement(kindIndexes, index));
    visit(getElement(cityIndexes, index), kind, index < exactEnd);
  }
}
