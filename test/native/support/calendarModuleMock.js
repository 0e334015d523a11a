// Stands in for expo-calendar's native module, so that the library's own JavaScript still runs.
class NativeEvent {
  async getAttendees() {
    return this.attendees ?? [];
  }

  async update(details) {
    Object.assign(this, details);
  }

  async delete() {
    calendarModule.events.splice(calendarModule.events.indexOf(this), 1);
  }
}

class NativeCalendar {
  /** Returns every calendar's events, as both systems can. */
  async listEvents() {
    return [...calendarModule.events];
  }

  async createEvent(details) {
    calendarModule.events.push({ ...details, id: 'created', calendarId: this.id });
    return calendarModule.events.at(-1);
  }
}

const calendarModule = {
  calendars: [],
  events: [],
  ExpoCalendar: NativeCalendar,
  ExpoCalendarEvent: NativeEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  permission: { status: 'undetermined', granted: false, canAskAgain: true },
  getCalendarPermissions: async () => calendarModule.permission,
  requestCalendarPermissions: async () => ({ status: 'granted' }),
  async getCalendars(entityType) {
    if (entityType !== 'event') throw new Error('Listing every entity type needs the Reminders permission');
    return calendarModule.calendars;
  },
};

export default calendarModule;
