/** For failures of background work that the app recovers from. They stay on the phone. */
export function reportError(error: unknown): void {
  console.warn(error);
}
