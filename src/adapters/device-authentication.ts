import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export interface DeviceAuthentication {
  /** Whether the phone has a passcode or biometrics to check against. */
  isAvailable(): Promise<boolean>;
  /** Asks for biometrics, with the phone's passcode as the fallback. Resolves to whether it succeeded. */
  authenticate(promptMessage: string): Promise<boolean>;
  /** The system can take its snapshot before the app has drawn its own cover. */
  setAppSwitcherProtected(isProtected: boolean): Promise<void>;
}

export const deviceAuthentication: DeviceAuthentication = {
  async isAvailable() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level !== LocalAuthentication.SecurityLevel.NONE;
  },
  async authenticate(promptMessage) {
    return (await LocalAuthentication.authenticateAsync({ promptMessage })).success;
  },
  setAppSwitcherProtected(isProtected) {
    if (Platform.OS === 'ios') {
      return isProtected
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // On Android, the flag that blanks the snapshot also blocks screenshots.
    return isProtected
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
