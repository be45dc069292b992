import { Dimensions, type TextProps } from 'react-native';

/** A phone does not scale the text of an SVG. */
const SCALED_TEXT_SELECTOR = '[style*="font-size"]:not(svg *)';

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

/** react-native-web drops the scaling props, so they are read from the element's React owner. */
function findMaxFontScale(element: HTMLElement): number {
  let fiber: Fiber | null = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Imitates a phone's text-size setting, which a browser lacks, by scaling inline font sizes. */
export function emulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  const scaledSizes = new WeakMap<HTMLElement, string>();

  function scaleText(element: HTMLElement): void {
    const { style } = element;
    if (scaledSizes.get(element) === style.fontSize) return;
    const scale = Math.min(fontScale, findMaxFontScale(element));
    style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
    if (style.lineHeight) style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
    scaledSizes.set(element, style.fontSize);
  }

  new MutationObserver(() =>
    document.querySelectorAll<HTMLElement>(SCALED_TEXT_SELECTOR).forEach(scaleText),
  ).observe(document.body, { childList: true, subtree: true, attributeFilter: ['style'] });
}
