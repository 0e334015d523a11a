/**
 * A phone detaches the screens that are not in front. In a browser React Navigation only marks them
 * `aria-hidden`, which leaves their controls reachable by keyboard, so they are made inert too.
 */
export function deactivateHiddenScreens(): void {
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement && target.querySelector('main, [role="dialog"]'))
        target.inert = target.ariaHidden === 'true';
    }
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}
