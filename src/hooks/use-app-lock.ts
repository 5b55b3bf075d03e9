import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type AppStateStatus } from 'react-native';
import { MINUTE_MS } from '@/constants/durations';
import { useDependencies } from '@/context/dependencies';
import { useAppSelector } from './use-store';

/** How long a picker or system prompt may keep the app in the background without locking it. */
const SYSTEM_PROMPT_DELAY_MINUTES = 2;

/** A negative duration means that the phone's clock was set back, which must not avoid the lock. */
function hasExceededDelay(backgroundDurationMs: number, delayMinutes: number): boolean {
  return backgroundDurationMs < 0 || backgroundDurationMs >= delayMinutes * MINUTE_MS;
}

/**
 * With app lock on, the app is locked at start-up and after the chosen time in the background, and
 * is covered whenever it is not active. Signing out does not lift the lock.
 */
export function useAppLock() {
  const { t } = useTranslation();
  const { deviceAuthentication, isSystemPromptOpen } = useDependencies();
  const isEnabled = useAppSelector((state) => state.preferences.isAppLockEnabled);
  const delayMinutes = useAppSelector((state) => state.preferences.appLockDelayMinutes);
  const [isLocked, setIsLocked] = useState(isEnabled);
  if (isLocked && !isEnabled) setIsLocked(false);
  const [isActive, setIsActive] = useState(true);
  const background = useRef<{ startMs: number; delayMinutes: number }>(undefined);
  const isAuthenticating = useRef(false);

  async function unlockApp(): Promise<void> {
    if (isAuthenticating.current) return;
    isAuthenticating.current = true;
    try {
      // Removing the phone's passcode requires it, and must not lock the app permanently.
      const isAllowed =
        !(await deviceAuthentication.isAvailable()) ||
        (await deviceAuthentication.authenticate(t('settings.appLock.unlockPrompt')));
      if (isAllowed) setIsLocked(false);
    } finally {
      isAuthenticating.current = false;
    }
  }

  const handleStateChange = useEffectEvent((state: AppStateStatus) => {
    setIsActive(state === 'active');
    // Android's passcode prompt sends the app to the background, which must not lock it again.
    if (state === 'background' && isEnabled && !isAuthenticating.current) {
      const minDelayMinutes = isSystemPromptOpen() ? SYSTEM_PROMPT_DELAY_MINUTES : 0;
      background.current = {
        startMs: Date.now(),
        delayMinutes: Math.max(delayMinutes, minDelayMinutes),
      };
    }
    if (state !== 'active' || !background.current) return;

    const isOverdue = hasExceededDelay(
      Date.now() - background.current.startMs,
      background.current.delayMinutes,
    );
    background.current = undefined;
    if (isEnabled && (isLocked || isOverdue)) {
      setIsLocked(true);
      void unlockApp();
    }
  });

  const promptAtStartUp = useEffectEvent(() => {
    if (isLocked) void unlockApp();
  });

  useEffect(() => {
    promptAtStartUp();
    const subscription = AppState.addEventListener('change', (state) => handleStateChange(state));
    return () => subscription.remove();
  }, []);

  useEffect(
    () => void deviceAuthentication.setAppSwitcherProtected(isEnabled),
    [deviceAuthentication, isEnabled],
  );

  return { isLocked, isCovered: isLocked || (isEnabled && !isActive), unlockApp };
}
