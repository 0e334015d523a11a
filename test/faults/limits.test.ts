import { gzipSync } from 'node:zlib';

import { range } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect } from 'vitest';

import { completeOp } from '../../dev/server/apiUser';
import { addDaysToDate } from '../../domain/calendars/dates';
import { buildInsert, buildTask, buildUpdate } from '../support/ops';
import { buildEventFields, buildEventUpload, buildSourceFields } from '../support/populatedHousehold';
import { buildRecipe } from '../support/recipes';
import { GZIP_BOMB, MEGABYTE, sendRawBody, test } from './support/cappedServer';

const TOO_LARGE = { status: 413, code: 'request_too_large' };
const GZIP = { 'Content-Encoding': 'gzip' };

async function sendForStatuses(user, drafts) {
  return (await user.sendOps(drafts)).map(({ status }) => status);
}

describe('POST /ops', () => {
  test('takes 500 ops in exactly 1 MB', async ({ owner }) => {
    const ops = range(500).map(() => completeOp(buildTask(owner, { notes: 'n'.repeat(1700) })));

    expect(await sendRawBody(owner, 'POST', '/ops', JSON.stringify({ ops }).padEnd(MEGABYTE))).toEqual({ status: 200 });
    expect((await owner.readRows()).find('tasks', {})).toHaveLength(500);
  });

  test.for([MEGABYTE + 1, 50 * MEGABYTE])('refuses %d bytes and applies nothing', async (byteCount, { owner }) => {
    const body = JSON.stringify({ ops: [completeOp(buildTask(owner))] }).padEnd(byteCount);

    expect(await sendRawBody(owner, 'POST', '/ops', body)).toEqual(TOO_LARGE);
    expect((await owner.pull()).rows.tasks).toBeUndefined();
  });

  test('refuses a compression bomb', async ({ owner }) => {
    expect(await sendRawBody(owner, 'POST', '/ops', GZIP_BOMB, GZIP)).toEqual(TOO_LARGE);
  });

  test('refuses 300,000 ops', async ({ owner }) => {
    const body = JSON.stringify({ ops: Array(300_000).fill({}) });

    expect(await sendRawBody(owner, 'POST', '/ops', body)).toEqual({ status: 422, code: 'invalid_input' });
  });

  test('answers a payload that nests 400,000 deep', async ({ owner }) => {
    const body = JSON.stringify({ ops: [completeOp(buildTask(owner, { notes: 'NESTED' }))] });
    const nestedBody = body.replace('"NESTED"', '['.repeat(400_000) + ']'.repeat(400_000));

    expect(await sendRawBody(owner, 'POST', '/ops', nestedBody)).toEqual({ status: 200 });
  });

  test('serves a burst of 2,000 requests from one session', async ({ owner }) => {
    async function sendRequests() {
      for (let index = 0; index < 40; index += 1) await owner.sendOps([]);
    }

    await expect(Promise.all(range(50).map(sendRequests))).resolves.toHaveLength(50);
  });
});

test('notes hold 10,000 characters and no more', async ({ owner }) => {
  const tasks = [10_000, 10_001, 400_000].map((length) => buildTask(owner, { notes: 'é'.repeat(length) }));

  expect(await sendForStatuses(owner, tasks)).toEqual([200, 422, 422]);
});

test('a household holds 30 members, however many are added at once', async ({ owner }) => {
  const addChildren = () => owner.sendOps(range(500).map(() => buildInsert('members', { display_name: 'Finn' })));
  await Promise.all(range(4).map(addChildren));

  expect((await owner.pull()).rows.members).toHaveLength(30);
});

test('a series skips 5,000 dates and no more', async ({ owner }) => {
  const dates = range(5001).map((index) => addDaysToDate('2027-01-01', index));
  const series = buildInsert('events', {
    ...buildEventFields('Walk'),
    recurrence_rule: 'FREQ=DAILY',
    skipped_dates: dates.slice(2),
  });
  const skips = dates.slice(0, 2).map((date) => buildUpdate('events', series.payload.id, { skip_date: date }));

  expect(await sendForStatuses(owner, [series, ...skips])).toEqual([200, 200, 422]);
});

describe('a recipe', () => {
  test.for(['lines', 'steps'])('holds 200 %s and no more', async (field, { owner }) => {
    const recipes = [200, 201, 50_000].map((count) => buildRecipe({ [field]: Array(count).fill('egg') }));

    expect(await sendForStatuses(owner, recipes)).toEqual([200, 422, 422]);
  });

  test('with 500,000 malformed ingredients is refused for its length', async ({ owner }) => {
    const [{ error }] = await owner.sendOps([buildRecipe({ ingredients: Array(500_000).fill(0) })]);

    expect(error.message).toBe('ingredients: must hold at most 200 entries');
  });

  test('is refused when its lines are each within the limit and too long together', async ({ owner }) => {
    const recipes = [
      buildRecipe({ steps: Array(200).fill('s'.repeat(500)), lines: Array(200).fill('i'.repeat(200)) }),
      buildRecipe({ steps: Array(60).fill('s'.repeat(10_000)) }),
      buildRecipe({ lines: Array(200).fill('i'.repeat(1000)) }),
    ];

    expect(await sendForStatuses(owner, recipes)).toEqual([200, 422, 422]);
  });
});

describe('a calendar upload', () => {
  async function uploadToNewSource(owner, body, headers = {}) {
    const source = buildInsert('calendar_sources', buildSourceFields('Work', true));
    await owner.applyOps([source]);
    return sendRawBody(owner, 'PUT', `/calendar-sources/${source.payload.id}/events`, body, headers);
  }

  function buildUploadBody(eventCount) {
    const { events, ...window } = buildEventUpload('t'.repeat(120));
    return JSON.stringify({
      ...window,
      events: range(eventCount).map((index) => ({ ...events[0], external_id: `${index}` })),
    });
  }

  test('takes 10,000 events', async ({ owner }) => {
    expect(await uploadToNewSource(owner, buildUploadBody(10_000))).toEqual({ status: 200 });
    expect((await owner.readRows()).find('events', {})).toHaveLength(10_000);
  });

  test.for([10_001, 30_000])('refuses %d events', async (eventCount, { owner }) => {
    expect(await uploadToNewSource(owner, buildUploadBody(eventCount))).toEqual({
      status: 422,
      code: 'too_many_events',
    });
  });

  test('refuses 2 million malformed events for their number', async ({ owner }) => {
    const body = JSON.stringify({ ...buildEventUpload(''), events: Array(2_000_000).fill({}) });

    expect(await uploadToNewSource(owner, body)).toEqual({ status: 422, code: 'too_many_events' });
  });

  test('refuses a compression bomb', async ({ owner }) => {
    expect(await uploadToNewSource(owner, GZIP_BOMB, GZIP)).toEqual(TOO_LARGE);
  });

  test('fits in the heap when one member sends 50 of 7 MB at once', async ({ owner }) => {
    const body = gzipSync(JSON.stringify(buildEventUpload('t'.repeat(7 * MEGABYTE))));
    const replies = await Promise.all(range(50).map(() => uploadToNewSource(owner, body, GZIP)));

    expect(replies).toEqual(Array(50).fill({ status: 200 }));
  });
});

describe('POST /media', () => {
  const uploadImage = (owner, body, headers = {}) =>
    sendRawBody(owner, 'POST', '/media', body, { 'Content-Type': 'image/png', ...headers });
  const createImage = (side) =>
    sharp({ create: { width: side, height: side, channels: 3, background: 'white' } })
      .png()
      .toBuffer();

  test('takes an image of 25 million pixels and exactly 5 MB', async ({ owner }) => {
    expect(await uploadImage(owner, Buffer.concat([await createImage(5000)], 5 * MEGABYTE))).toEqual({ status: 200 });
  });

  test('refuses a compression bomb', async ({ owner }) => {
    expect(await uploadImage(owner, GZIP_BOMB, GZIP)).toEqual(TOO_LARGE);
  });
});
