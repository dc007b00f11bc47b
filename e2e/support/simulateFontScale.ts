import type { Page } from '@playwright/test';

/**
 * Simulates the phone's text size setting, which react-native-web does not implement. Call it
 * before the app is launched.
 */
export async function simulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(scaleRenderedText, fontScale);
  // In a browser, useWindowDimensions() returns the constant `fontScale: 1`.
  await page.route(
    ({ pathname }) => /\.(js|bundle)$/.test(pathname),
    async (route) => {
      const source = await (await route.fetch()).text();
      await route.fulfill({
        contentType: 'text/javascript; charset=utf-8',
        body: source.replaceAll(/fontScale: ?1,/g, `fontScale:${fontScale},`),
      });
    },
  );
}

/** Runs in the page. Scales each text element once, following React Native's scaling props. */
function scaleRenderedText(fontScale: number): void {
  interface ScalingProps {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
    adjustsFontSizeToFit?: boolean;
  }
  interface Fiber {
    memoizedProps: ScalingProps | null;
    return: Fiber | null;
  }
  const scaledElements = new WeakSet<Element>();

  // These props do not reach the DOM, so they are read from the nearest component that has one.
  function findScalingProps(element: Element): ScalingProps {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if ('maxFontSizeMultiplier' in props || 'allowFontScaling' in props) return props;
    }
    return {};
  }

  function isTextElement(element: Element): boolean {
    const hasTextNode = [...element.childNodes].some((node) => node instanceof Text);
    return hasTextNode || element.matches('input, textarea');
  }

  function scaleElement(element: HTMLElement): void {
    scaledElements.add(element);
    const props = findScalingProps(element);
    if (props.allowFontScaling === false) return;

    const { fontSize, lineHeight } = getComputedStyle(element);
    const applyScale = (scale: number): void => {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    };
    let scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    applyScale(scale);
    while (props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth && scale > 1) {
      scale -= 0.1;
      applyScale(scale);
    }
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('div *')) {
      if (!scaledElements.has(element) && isTextElement(element)) scaleElement(element);
    }
  }).observe(document, { subtree: true, childList: true });
}
