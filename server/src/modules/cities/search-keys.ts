import anyAscii from 'any-ascii';

// The name index is built with these functions: run `npm run generate:cities` after a change.

const FULL_WORDS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'saint',
    sainte: 'saint',
    sankt: 'saint',
    sint: 'saint',
    sta: 'santa',
    sto: 'santo',
    ft: 'fort',
    mt: 'mount',
    pt: 'port',
    pto: 'puerto',
    cd: 'ciudad',
    bch: 'beach',
    hts: 'heights',
    spgs: 'springs',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
  }),
);

/** Lowercase words without accents or punctuation. Latin letters become ASCII; other scripts stay. */
export function splitIntoWords(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .replaceAll(/[\p{Mark}\p{Default_Ignorable_Code_Point}'‘’ʻʼ`]/gu, '')
    .replaceAll(/\p{Script=Latin}+/gu, (letters) => anyAscii(letters))
    .toLowerCase()
    .replaceAll('ς', 'σ');
  return folded.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

/** The words as written and, if it differs, with abbreviations spelled out. Keys have no spaces. */
export function createSearchKeys(words: string[]): string[] {
  const fullWords = words.map((word) => FULL_WORDS.get(word) ?? word);
  return [...new Set([words.join(''), fullWords.join('')])];
}

/** Writes every script in Latin letters. Symbols stay, since `anyAscii` would spell out emoji. */
export function transliterateText(text: string): string {
  return text.normalize('NFC').replaceAll(/[\p{Letter}\p{Mark}]+/gu, (word) => anyAscii(word));
}
