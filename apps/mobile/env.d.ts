declare namespace NodeJS {
  interface ProcessEnv {
    /** The API's address. Metro inlines it when it bundles the app. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
