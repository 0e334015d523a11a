import type { Phone } from './phone';

export function getSourceCard(phone: Phone, name: string) {
  return phone.page.getByRole('group', { name, exact: true });
}

export function getToggle(
  phone: Phone,
  calendarName: string,
  label: 'Share with household' | 'Write household events here',
) {
  return getSourceCard(phone, calendarName).getByRole('switch', { name: label });
}

export async function connectDeviceCalendars(phone: Phone) {
  await phone.openMoreItem('Calendar sources');
  await phone.getButton(/^Connect this phone/).click();
}

export async function shareCalendar(phone: Phone, name: string, detail = 'Titles and times') {
  await getToggle(phone, name, 'Share with household').click();
  await phone.getButton(detail).click();
}

/** Events on the front screen, whose accessible names start with their titles. */
export function getEvents(phone: Phone, title: string) {
  return phone.getButton(new RegExp(`^${title},`));
}
