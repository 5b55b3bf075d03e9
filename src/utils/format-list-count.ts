import type { TFunction } from 'i18next';

/** "12", or "50+" while the list has another page. Undefined for an empty or unloaded list. */
export function formatListCount(
  t: TFunction,
  items: unknown[] | undefined,
  hasNextPage: boolean,
): string | undefined {
  if (!items?.length) return undefined;
  const count = items.length;
  return hasNextPage ? t('common.minimumCount', { count }) : String(count);
}
