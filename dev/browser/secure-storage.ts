import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStorage } from '@/adapters/secure-storage';

export const browserSecureStorage: SecureStorage = AsyncStorage;
