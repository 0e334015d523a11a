/** On a phone a multiline field starts at one line and grows with its text. A browser's has a fixed size. */
export function enableGrowingTextAreas(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
