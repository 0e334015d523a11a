import { expect, test } from 'vitest';

import { emailSchema, signInCodeSchema } from '../accounts/schemas';
import { inviteCodeSchema } from '../households/schemas';
import { webLinkSchema } from '../recipes/links';

test.for([
  ['jo@example.com', emailSchema],
  ['123456', signInCodeSchema],
  ['ABCDEFGH', inviteCodeSchema],
  ['https://recipes.example/soup', webLinkSchema],
])('%s pasted with direction marks reads as if typed', ([text, schema]) => {
  expect(schema.parse(`\u202a${text}\u202c`)).toBe(text);
});
