export const DAY_FIRST_ENGLISH_TAG = 'en-GB';

/** English outside the United States. Every other key falls back to `en`. */
export const dayFirstEnglish = {
  common: {
    formats: {
      day: 'EEE d MMM',
      shortDay: 'd MMM',
      dayWithYear: 'd MMM yyyy',
      dayWithYearInSentence: 'd MMM yyyy',
      longDay: 'EEEE d MMMM',
    },
  },
};
