import { expect, test } from 'vitest';

import { isValidTimeZone } from './wallClock';
import { setOffsetSource } from './zoneOffset';

test('a zone that Intl knows and the zone rules lack is invalid', () => {
  setOffsetSource((timeZone) => (timeZone === 'Europe/Paris' ? 60 : NaN));

  expect(['Europe/Paris', 'Asia/Tokyo'].map(isValidTimeZone)).toEqual([true, false]);
});
