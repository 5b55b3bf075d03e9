import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { createRequiredContext } from '@/context/create-required-context';
import { useDependencies } from '@/context/dependencies';
import type { Me } from '@/services/generated/api';
import { getMe, meQueryKey } from '@/services/me.service';
import { getOutboxHandler } from '@/store/outbox/handlers';
import { useAppSelector } from './use-store';

/** Loads the signed-in member's account, with his unsent changes applied. */
export function useMeQuery() {
  const { apiClient } = useDependencies();
  const isSignedIn = useAppSelector((state) => state.session.isSignedIn);
  const query = useQuery({
    queryKey: meQueryKey,
    queryFn: ({ signal }) => getMe(apiClient, signal),
    enabled: isSignedIn,
    meta: { isPersisted: true },
  });
  const entries = useAppSelector(
    (state) =>
      state.outbox.entries.filter(
        ({ kind, refusal }) => !refusal && getOutboxHandler(kind).applyToMe,
      ),
    shallowEqual,
  );
  const me = useMemo(
    () =>
      query.data &&
      entries.reduce(
        (current, { kind, payload }) =>
          getOutboxHandler(kind).applyToMe?.(current, payload) ?? current,
        query.data,
      ),
    [query.data, entries],
  );
  return { query, me: isSignedIn ? me : undefined };
}

/** `useMe` works on every signed-in screen: none renders before the account has loaded. */
export const [MeContext, useMe] = createRequiredContext<Me>('MeContext');
