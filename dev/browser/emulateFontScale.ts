import { Dimensions, type TextProps } from 'react-native';

/** react-native-web gives `dir` to every text and text input, and renders nested text as a span. */
const TEXT_SELECTOR = '[dir], [dir] span';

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

/** Imitates a phone's text-size setting, which a browser lacks, by scaling each text's size. */
export function emulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  const scaledStyles = new WeakMap<HTMLElement, { key: string; animation: Animation }>();

  // An animation overrides the element's own styles, and leaves them for React to update.
  function scaleText(element: HTMLElement): void {
    const key = element.className + element.style.cssText;
    const previous = scaledStyles.get(element);
    if (previous?.key === key) return;
    previous?.animation.cancel();

    const scale = Math.min(fontScale, findMaxFontScale(element));
    const scaleLength = (length: string): string =>
      length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
    const { fontSize, lineHeight } = getComputedStyle(element);
    const keyframe = { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    scaledStyles.set(element, { key, animation: element.animate(keyframe, { fill: 'forwards' }) });
  }

  new MutationObserver(() =>
    document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach(scaleText),
  ).observe(document.body, { childList: true, subtree: true, attributeFilter: ['class', 'style'] });
}
