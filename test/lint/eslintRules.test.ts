import { ESLint } from 'eslint';
import { describe, expect, test } from 'vitest';

const eslint = new ESLint();

async function listRestrictions(expression, filePath) {
  const [{ messages }] = await eslint.lintText(`export const value = ${expression};`, { filePath });
  return messages
    .filter(({ fatal, ruleId }) => fatal || ruleId.startsWith('no-restricted-'))
    .map(({ message }) => message);
}

describe('built-ins that Hermes lacks', () => {
  test.each([
    '[2, 1].toSorted()',
    'Object.groupBy([], String)',
    'Map.groupBy([], String)',
    'new Intl.ListFormat()',
    'new Intl.RelativeTimeFormat()',
    "Intl.supportedValuesOf('timeZone')",
    'crypto.randomUUID()',
    'globalThis.crypto',
    "Buffer.from('')",
    'new AbortController().signal.throwIfAborted()',
  ])('%s is refused', async (expression) => {
    expect(await listRestrictions(expression, 'domain/example.ts')).toEqual([expect.stringContaining('Hermes')]);
  });

  test.each(['index.ts', 'lib/example.ts', 'screens/cards/Example.tsx'])('are refused in %s', async (filePath) => {
    expect(await listRestrictions('[2, 1].toSorted()', filePath)).toEqual([expect.stringContaining('Hermes')]);
  });

  test.each(['server/example.ts', 'dev/index.ts', 'domain/example.test.ts'])('are allowed in %s', async (filePath) => {
    expect(await listRestrictions('[2, 1].toSorted()', filePath)).toEqual([]);
  });
});

describe('text in JSX', () => {
  test.each([
    '<Text>Hello</Text>',
    "<Text>{'Été'}</Text>",
    '<Text>{`${count} items`}</Text>',
    "<Text>{isDone ? 'Done' : null}</Text>",
    '<Button label="Save" />',
    "<View aria-label={name ?? 'Unnamed'} />",
  ])('%s is refused', async (expression) => {
    expect(await listRestrictions(expression, 'components/Example.tsx')).toEqual(['Move this text to locales/.']);
  });

  test.each([
    "<Text>{t(isDone ? 'tasks.done' : 'tasks.open')}</Text>",
    '<Text>{`${t(`roles.${role}`)} · ${count}`}</Text>',
    "<Text>{mode === 'date' && day}</Text>",
    '<Text>•••• 99+ 💳</Text>',
    '<Button variant="outlined" label={label} />',
    '<TextField enterKeyHint="send" />',
  ])('%s is allowed', async (expression) => {
    expect(await listRestrictions(expression, 'screens/Example.tsx')).toEqual([]);
  });
});
