export interface GoogleCredential {
  idToken: string;
  email: string;
}

/** Runs the platform's Google sign-in flow. Resolves null when the user cancels it. */
export type GoogleAccountPicker = () => Promise<GoogleCredential | null>;
