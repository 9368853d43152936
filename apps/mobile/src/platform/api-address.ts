import Constants from 'expo-constants';

function findApiAddress(): string {
  const setting = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (__DEV__) {
    // In development the API runs on the computer that serves the bundle.
    return setting ?? `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:3000`;
  }
  if (!setting?.startsWith('https://')) throw new Error('EXPO_PUBLIC_API_URL must be an https:// address.');
  return setting;
}

export const apiAddress: string = findApiAddress();
