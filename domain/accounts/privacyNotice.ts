/** The sections of the privacy notice, which the app and the server's web page both show. */
export const PRIVACY_NOTICE_SECTIONS = [
  'account',
  'household',
  'calendars',
  'outsiders',
  'permissions',
  'deletion',
] as const;
