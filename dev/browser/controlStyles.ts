// On a phone a multiline field grows with its text, and a switch has a white thumb and no focusable part of its own.
const CONTROL_STYLES = `
  textarea { field-sizing: content; }
  div:has(> input[role='switch']) {
    width: 50px !important;
    height: 30px !important;
    & > :first-child { height: 100%; border-radius: 15px !important; }
    & > :nth-child(2) {
      inset-inline-start: 0;
      width: 26px !important;
      height: 26px !important;
      margin: 2px !important;
      background: #fff !important;
    }
    &:has(:checked) > :nth-child(2) { inset-inline-start: 20px; }
    &:has(:disabled) { opacity: 0.5; }
    & > input { display: none; }
  }`;

export function applyPhoneControlStyles(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: CONTROL_STYLES }));
}
