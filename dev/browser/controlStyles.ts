// On a phone a multiline field grows with its text, and a switch has a white thumb and no focusable part of its own.
const CONTROL_STYLES = `
  textarea { field-sizing: content; }
  [data-switch] {
    width: 50px !important;
    height: 30px !important;
    & > :first-child { height: 100%; border-radius: 15px !important; }
    & > :nth-child(2) {
      inset-inline-start: 0;
      width: 26px !important;
      height: 26px !important;
      margin: 2px !important;
      background: #fff !important;
      transition-property: inset-inline-start;
    }
    &:has(:checked) > :nth-child(2) { inset-inline-start: 20px; }
    &:has(:disabled) { opacity: 0.5; }
    & > input { display: none; }
  }`;

/** A `div:has()` selector would add style recalculation to every change in the page. */
function markSwitches(): void {
  for (const input of document.querySelectorAll("input[role='switch']")) {
    input.parentElement?.toggleAttribute('data-switch', true);
  }
}

export function applyPhoneControlStyles(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: CONTROL_STYLES }));
  new MutationObserver(markSwitches).observe(document.body, { subtree: true, childList: true });
}
