import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '@/context/dependencies';
import type { ServerEvent } from '@/services/generated/api';

type EventOf<Type> = Extract<ServerEvent, { type: Type }>;

export function useServerEvents(handler: (event: ServerEvent) => void): void {
  const { socketClient } = useDependencies();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => socketClient.subscribe((event) => handleEvent(event)), [socketClient]);
}

export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  handler: (event: EventOf<Type>) => void,
): void {
  useServerEvents((event) => {
    if (event.type === type) handler(event as EventOf<Type>);
  });
}
