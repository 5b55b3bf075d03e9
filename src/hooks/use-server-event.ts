import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '@/context/dependencies';
import type { ServerEvent } from '@/services/generated/api';

type EventOf<Type> = Extract<ServerEvent, { type: Type }>;

export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  handler: (event: EventOf<Type>) => void,
): void {
  const { socketClient } = useDependencies();
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) handler(event as EventOf<Type>);
  });
  useEffect(() => socketClient.subscribe((event) => handleEvent(event)), [socketClient]);
}
