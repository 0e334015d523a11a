import type { GoogleAccountPicker } from '../../lib/session/googleAccountPicker';

const CHOOSER_HTML = `
  <form method="dialog" style="display: grid; gap: 12px; max-width: 260px; font: 15px/1.4 Roboto, system-ui, sans-serif">
    <strong>Google stand-in</strong>
    <label>Google account <input name="email" type="email" required value="newcomer@gmail.com"></label>
    <small>An address outside gmail.com must also be confirmed by an emailed code.</small>
    <button value="continue">Continue</button>
    <button formnovalidate>Cancel</button>
  </form>`;

function askForEmail(): Promise<string | undefined> {
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: 'Google', innerHTML: CHOOSER_HTML });
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      resolve(dialog.returnValue === 'continue' ? dialog.querySelector('input')?.value : undefined);
      dialog.remove();
    });
  });
}

/** An account chooser that takes any address, and gets its ID token from the dev server. */
export function createBrowserGoogleAccountPicker(apiUrl: string): GoogleAccountPicker {
  return async () => {
    const email = await askForEmail();
    if (!email) return null;
    const response = await fetch(`${apiUrl}/dev/google-sign-in/token?${new URLSearchParams({ email })}`);
    return { idToken: await response.text(), email };
  };
}
