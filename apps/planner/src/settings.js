/** The release's configuration, and the names of any required settings that are missing. */
export const readSettings = () => {
  // Expo fills in only variables that are spelled out in full.
  const required = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID:
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const [apiKey, projectId, appId] = Object.values(required).map((value) =>
    value?.trim(),
  );
  return {
    missingSettings: Object.keys(required).filter(
      (name) => !required[name]?.trim(),
    ),
    firebase: { project: { apiKey, projectId, appId } },
    links: {
      terms: process.env.EXPO_PUBLIC_TERMS_URL,
      privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
    },
  };
};
