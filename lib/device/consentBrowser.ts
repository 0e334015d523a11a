import { openAuthSessionAsync } from 'expo-web-browser';

export async function openConsentPage(url: string, returnUrl: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, returnUrl);
  return result.type === 'success' ? result.url : null;
}
