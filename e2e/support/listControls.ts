import type { Page } from '@playwright/test';

export interface Control {
  role: string;
  name: string;
  /** The size of the touch target, in points. */
  width: number;
  height: number;
}

// Every Pressable has a tabindex. A modal's own focus guards have one too, with the role `none`.
const CONTROL_SELECTOR =
  ':is(button, input, textarea, [tabindex], [role=slider]):not([role=none], [role=dialog], [aria-hidden=true])';

/** Returns the rendered controls, including those that are scrolled out of view. */
export function listControls(page: Page): Promise<Control[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        role: element.role ?? (element.matches('input, textarea') ? 'textbox' : ''),
        name: element.ariaLabel ?? '',
        // Unlike the bounding box, these exclude the scale transform of the press feedback.
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
}
