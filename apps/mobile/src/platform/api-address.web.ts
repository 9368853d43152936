/** The server serves the web build itself. Only Expo's development server is somewhere else. */
export const apiAddress: string = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || location.origin;
