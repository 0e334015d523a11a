import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../../constants/theme';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = ['button, input, select, textarea', ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join();
const ROUNDING_TOLERANCE = 0.5;

/** The boxes of the front screen's controls, pictures and text. */
function measureContent(page: Page) {
  return page.evaluate((controlSelector) => {
    const elements = [...document.querySelectorAll('body *:not([inert] *)')].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
    const sideScrollers = elements.filter((element) => getComputedStyle(element).overflow === 'auto hidden');
    return elements
      .filter(
        (element) =>
          element.matches(`${controlSelector}, img, svg`) ||
          [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== ''),
      )
      .map((element) => {
        const { left, width, height } = element.getBoundingClientRect();
        const isClipping = getComputedStyle(element).overflowX !== 'visible';
        return {
          name: element.ariaLabel ?? element.textContent.slice(0, 60),
          isControl: element.matches(controlSelector),
          scrollsSideways: sideScrollers.some((scroller) => scroller.contains(element)),
          left,
          right: left + (isClipping ? width : Math.max(width, element.scrollWidth)),
          width,
          height,
        };
      });
  }, CONTROL_SELECTOR);
}

/** Describes each control that is under 44 by 44 points, and all content that crosses a side of the screen. */
export async function listLayoutProblems(page: Page): Promise<string[]> {
  const boxes = await measureContent(page);
  const screenWidth = page.viewportSize()?.width ?? 0;
  const smallControls = boxes
    .filter(({ isControl }) => isControl)
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_SIZE - ROUNDING_TOLERANCE);
  const wideContent = boxes
    .filter(({ scrollsSideways }) => !scrollsSideways)
    .filter(({ left, right }) => left < -ROUNDING_TOLERANCE || right > screenWidth + ROUNDING_TOLERANCE);
  return [
    ...smallControls.map(({ name, width, height }) => `"${name}" is ${Math.round(width)} by ${Math.round(height)}`),
    ...wideContent.map(({ name }) => `"${name}" overflows the screen`),
  ];
}
