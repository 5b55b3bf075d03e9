import type { QueryClient } from '@tanstack/react-query';
import type { MemberSummary } from './generated/api';
import { patchQueryData } from './patch-query-data';

// Every list embeds members as MemberSummary objects, so one traversal serves all cached queries.

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isSummaryOf(memberId: string, value: unknown): value is MemberSummary {
  return isObject(value) && value.id === memberId && 'isFavorite' in value;
}

/** Rebuilds `value` bottom-up through `transform`. */
function mapTree(value: unknown, transform: (node: unknown) => unknown): unknown {
  if (Array.isArray(value)) return transform(value.map((item) => mapTree(item, transform)));
  if (!isObject(value)) return value;
  const entries = Object.entries(value).map(([key, child]) => [key, mapTree(child, transform)]);
  return transform(Object.fromEntries(entries));
}

function findInTree(memberId: string, value: unknown): MemberSummary | undefined {
  if (isSummaryOf(memberId, value)) return value;
  for (const child of isObject(value) ? Object.values(value) : []) {
    const summary = findInTree(memberId, child);
    if (summary) return summary;
  }
  return undefined;
}

/** Structural sharing keeps the identity of unchanged items, so only this member's re-render. */
function transformQueries(
  queryClient: QueryClient,
  memberId: string,
  transform: (node: unknown) => unknown,
): void {
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    if (!findInTree(memberId, state.data)) continue;
    patchQueryData(queryClient, queryKey, (data) => mapTree(data, transform));
  }
}

/** The member's summary from the most recently fetched query that holds it. */
export function findCachedMember(
  queryClient: QueryClient,
  memberId: string,
): MemberSummary | undefined {
  const states = queryClient
    .getQueryCache()
    .getAll()
    .map((query) => query.state);
  states.sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  return findInTree(
    memberId,
    states.map((state) => state.data),
  );
}

export function updateCachedMember(
  queryClient: QueryClient,
  memberId: string,
  changes: Partial<MemberSummary>,
): void {
  transformQueries(queryClient, memberId, (node) =>
    isSummaryOf(memberId, node) ? { ...node, ...changes } : node,
  );
}

/** Drops every list item that is the member's summary or has it as a property. */
export function removeCachedMember(queryClient: QueryClient, memberId: string): void {
  const isItemOfMember = (item: unknown) =>
    isObject(item) && [item, ...Object.values(item)].some((value) => isSummaryOf(memberId, value));
  transformQueries(queryClient, memberId, (node) =>
    Array.isArray(node) ? node.filter((item) => !isItemOfMember(item)) : node,
  );
}
