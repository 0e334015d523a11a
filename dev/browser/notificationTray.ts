import { t } from 'i18next';

import { REMINDER_ACTIONS, type LocalNotification, type NotificationResponse } from '../../lib/reminders/notifications';

// The closed tray is a small tab on the top edge, clear of the app's controls.
const TRAY_STYLE = `
  position: fixed; z-index: 10001; top: 0; left: 50%; transform: translateX(-50%); width: max-content; max-width: 300px;
  border-radius: 0 0 10px 10px; background: #111827; color: #fff; font: 13px/1.4 Roboto, system-ui, sans-serif`;

function createElement(tagName: string, style: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

/** Stands in for the phone's list of shown notifications. Returns a function that redraws it. */
export function createNotificationTray(onResponse: (response: NotificationResponse) => void) {
  const tray = Object.assign(createElement('aside', TRAY_STYLE), { ariaLabel: 'System tray' });

  function createRow(notification: LocalNotification): HTMLElement {
    const createButton = (action: NotificationResponse['action'], label: string) =>
      Object.assign(createElement('button', 'margin: 4px; padding: 8px', label), {
        onclick: () => onResponse({ action, notification }),
      });
    const actions = notification.occurrence ? REMINDER_ACTIONS : [];
    const actionButtons = actions.map((action) => createButton(action, t(`reminders.actions.${action}`)));
    return createElement('div', 'padding: 4px', createButton('open', notification.title), ...actionButtons);
  }

  return function renderTray(notifications: LocalNotification[]): void {
    if (notifications.length === 0) return tray.remove();
    const summary = createElement('summary', 'padding: 0 10px; cursor: pointer', `🔔 ${notifications.length}`);
    const details = createElement('details', '', summary);
    details.ontoggle = () =>
      details.replaceChildren(summary, ...(details.hasAttribute('open') ? notifications.map(createRow) : []));
    tray.replaceChildren(details);
    document.body.append(tray);
  };
}
