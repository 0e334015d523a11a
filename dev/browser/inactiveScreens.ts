// A covered page keeps its layout on a phone. Under the browser's `display: none` every row measures zero,
// so FlashList would mount all of its rows to fill the screen.
const COVERED_PAGE_STYLE = `[data-screen-container][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * A phone detaches the screens that are not in front. In a browser React Navigation only marks them
 * `aria-hidden`, which leaves their controls reachable by keyboard, so they are made inert too.
 */
export function deactivateHiddenScreens(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: COVERED_PAGE_STYLE }));
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (!(target instanceof HTMLElement) || !target.querySelector('main, [role="dialog"]')) continue;
      target.inert = target.ariaHidden === 'true';
      target.parentElement?.toggleAttribute('data-screen-container', true);
    }
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}
