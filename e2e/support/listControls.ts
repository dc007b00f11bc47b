import type { Page } from '@playwright/test';

export interface Control {
  role: string;
  name: string;
  /** The size of the touch target, in points. */
  width: number;
  height: number;
}

// Every Pressable has a tabindex. So do the focus guards of a modal, which are not controls.
const CONTROL_SELECTOR =
  ':is(button, input, textarea, [tabindex], [role=slider]):not([role=presentation], [role=dialog], [aria-hidden=true])';

/** Returns the rendered controls, including those that are scrolled out of view. */
export function listControls(page: Page): Promise<Control[]> {
  // One synchronous evaluation, so that no element unmounts between the query and its measurement.
  return page.evaluate(
    (selector) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((element) => element.checkVisibility())
        .map((element) => ({
          role: element.role ?? (element.matches('input, textarea') ? 'textbox' : ''),
          name: element.ariaLabel ?? '',
          // Unlike the bounding box, these exclude the scale transform of the press feedback.
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    CONTROL_SELECTOR,
  );
}
