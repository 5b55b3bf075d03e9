/** The length that the server checks: code points of the trimmed, composed text. */
export function countCodePoints(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}

/** Keeps only the digits, including those typed in full-width form. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
