import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import type { Biometrics } from './biometrics';

export const expoBiometrics: Biometrics = {
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'succeeded' : 'failed';
  },
};
