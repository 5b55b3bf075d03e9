import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Closes the keyboard on mount, so that it does not cover the caller. */
export function useDismissKeyboard(): void {
  useEffect(() => Keyboard.dismiss(), []);
}
