import * as LocalAuthentication from 'expo-local-authentication';

export interface DeviceAuthentication {
  /** Whether the phone has a passcode or biometrics to check against. */
  isAvailable(): Promise<boolean>;
  /** Asks for biometrics, with the phone's passcode as the fallback. Resolves to whether he passed. */
  authenticate(promptMessage: string): Promise<boolean>;
}

export const deviceAuthentication: DeviceAuthentication = {
  async isAvailable() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level !== LocalAuthentication.SecurityLevel.NONE;
  },
  async authenticate(promptMessage) {
    return (await LocalAuthentication.authenticateAsync({ promptMessage })).success;
  },
};
