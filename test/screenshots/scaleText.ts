/**
 * Runs in the page. react-native-web has no system text size, so this scales each text as a phone
 * would, within the `maxFontSizeMultiplier` and `allowFontScaling` of its React element.
 */
export function scaleText(fontScale: number) {
  function getMaxScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return fontScale;
  }

  const selector = ':is([dir], input):not([data-scaled])';
  const measurements = [...document.body.querySelectorAll<HTMLElement>(selector)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: Math.min(fontScale, getMaxScale(element)) };
  });
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    element.dataset.scaled = 'true';
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}
