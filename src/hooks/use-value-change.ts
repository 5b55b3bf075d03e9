import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `callback` after each render in which `value` changed, but not on mount. */
export function useValueChange(value: unknown, callback: () => void): void {
  const previousValue = useRef(value);
  const handleChange = useEffectEvent(callback);
  useEffect(() => {
    if (Object.is(previousValue.current, value)) return;
    previousValue.current = value;
    handleChange();
  }, [value]);
}
