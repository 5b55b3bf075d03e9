import { preferencesChanged } from '@/store/preferences.slice';
import { useAppDispatch, useAppSelector } from './use-store';

export function usePreferences() {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  const changePreferences = (changes: Parameters<typeof preferencesChanged>[0]) =>
    dispatch(preferencesChanged(changes));
  return { preferences, changePreferences };
}
