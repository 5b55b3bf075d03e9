/** Whole years from `birthDate` (YYYY-MM-DD) to the UTC date of `now`. */
export function calculateAge(birthDate: string, now: Date): number {
  const birthMonthDay = Number(birthDate.slice(5, 7)) * 100 + Number(birthDate.slice(8, 10));
  const currentMonthDay = (now.getUTCMonth() + 1) * 100 + now.getUTCDate();
  const yearDifference = now.getUTCFullYear() - Number(birthDate.slice(0, 4));
  return currentMonthDay < birthMonthDay ? yearDifference - 1 : yearDifference;
}
