import { randomUUID } from 'node:crypto';

import { listEntries } from '../../domain/calendars/entries';
import { replaceSourceEvents } from '../../domain/calendars/importedEvents';
import { buildSource, NOW, WINDOW } from './calendars';
import { createMemoryHousehold } from './memoryHousehold';
import { buildUpdate } from './ops';
import { TIME_ZONE } from './time';

/** The memory household, with helpers for its calendar. */
export function createMemoryCalendar() {
  const household = createMemoryHousehold();
  const { store, owner } = household;
  // An empty edit moves the household's clock to NOW.
  owner.apply(buildUpdate('members', owner.memberId, {}), NOW);

  function importEvents(source, events, { now = NOW, window = WINDOW } = {}) {
    return replaceSourceEvents(store, source.id, { ...window, events }, { now, createId: randomUUID });
  }

  return {
    ...household,
    importEvents,
    shareEvents(actor, events, fields = {}) {
      const source = actor.apply(buildSource({ shared: true, ...fields })).row;
      importEvents(source, events);
      return source;
    },
    listEntries: (window = WINDOW) => listEntries(store.find('events', {}), window, TIME_ZONE),
    getRows: () => ({
      events: store.find('events', {}),
      sources: store.find('calendar_sources', {}),
      members: store.find('members', {}),
      timeZone: TIME_ZONE,
    }),
  };
}
