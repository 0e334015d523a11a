const BANNER_DURATION_MS = 12_000;
const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: 8px; left: 8px; right: 8px; max-width: 400px; margin: auto; padding: 10px 14px;
  border-radius: 14px; background: #fff; color: #111827; box-shadow: 0 4px 16px #0006; pointer-events: none;
  font: 14px/1.4 Roboto, system-ui, sans-serif; white-space: pre-line; overflow-wrap: anywhere`;

let currentBanner: HTMLElement | undefined;

export function hideSystemBanner(): void {
  currentBanner?.remove();
}

/** Draws, outside the app, what a phone's system would show. `kind` is the banner's accessible name. */
export function showSystemBanner(kind: string, title: string, body: string): void {
  hideSystemBanner();
  const banner = Object.assign(document.createElement('aside'), { ariaLabel: kind });
  banner.style.cssText = BANNER_STYLE;
  banner.append(Object.assign(document.createElement('strong'), { textContent: title }), `\n${body}`);
  document.body.append(banner);
  currentBanner = banner;
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
