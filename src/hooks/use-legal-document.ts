import { useQuery } from '@tanstack/react-query';
import { HOUR_MS } from '@/constants/durations';
import { useDependencies } from '@/context/dependencies';
import type { LegalSlug } from '@/services/generated/api';
import { getLegalDocument } from '@/services/safety.service';

const LEGAL_STALE_TIME_MS = HOUR_MS;

export function useLegalDocument(slug: LegalSlug) {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: ['legal', slug],
    queryFn: () => getLegalDocument(apiClient, slug),
    staleTime: LEGAL_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
}
