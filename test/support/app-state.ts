import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Replaces the source of AppState's events. Returns the function that reports a new state. */
export function installFakeAppState() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state: string) => act(async () => listeners.forEach((listener) => listener(state)));
}
