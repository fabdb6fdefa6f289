import Constants from 'expo-constants';

/** The API that a phone build talks to: the API_URL it was built with. */
export const configuredApiUrl = Constants.expoConfig?.extra?.apiUrl;
