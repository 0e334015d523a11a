import { Dimensions, type TextProps } from 'react-native';

import { createStoredState } from './storedState';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

// React Native for Web sets this attribute on every outermost Text and on every TextInput.
const TEXT_SELECTOR = '[dir="auto"]';
const SCALED_TEXT_STYLE =
  '[data-font-scaled] { font-size: var(--font-size) !important; line-height: var(--line-height) !important; }';

/** The scaling props never reach the DOM, so they are read from the components that rendered `element`. */
function getMaxFontScale(element: HTMLElement): number {
  const ownFiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
  for (let fiber = ownFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleAllText(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) delete element.dataset.fontScaled;
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`);
    element.dataset.fontScaled = '';
  }
}

/** Stands in for the system's text size setting, which React Native for Web ignores. */
export function applyFontScale(): void {
  const fontScale = createStoredState('fontScale', 1).read();
  if (fontScale === 1) return;

  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  document.head.append(Object.assign(document.createElement('style'), { textContent: SCALED_TEXT_STYLE }));
  new MutationObserver(() => scaleAllText(fontScale)).observe(document.body, { subtree: true, childList: true });
}
