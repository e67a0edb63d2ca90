/**
 * Runs in the page and imitates a phone's text size setting, which react-native-web lacks. The
 * props that limit scaling never reach the DOM, so they are read from the element's React fibers.
 */
export function scaleText(scale: number) {
  function getTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    const props = {};
    for (
      let fiber = element[fiberKey]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      Object.assign(props, fiber.memoizedProps);
    }
    return props;
  }

  // ListRow multiplies its inline flexBasis by fontScale, which is always 1 in a browser.
  for (const column of document.querySelectorAll('[style*="flex-basis"]')) {
    column.unscaledBasis ??= column.style.flexBasis;
    column.style.flexBasis = `calc(${column.unscaledBasis} * ${scale})`;
  }

  const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input')];
  for (const element of elements) {
    Object.assign(element.style, element.unscaledStyle);
    delete element.unscaledStyle;
  }
  if (scale === 1) return;

  const texts = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit } = getTextProps(element);
    if (allowFontScaling === false) continue;

    let factor = Math.min(scale, maxFontSizeMultiplier ?? scale);
    element.unscaledStyle = {
      fontSize: element.style.fontSize,
      lineHeight: element.style.lineHeight,
    };
    element.style.lineHeight = `${lineHeight * factor}px`;
    do {
      element.style.fontSize = `${fontSize * factor}px`;
      factor -= 0.1;
    } while (adjustsFontSizeToFit && factor > 0.5 && element.scrollWidth > element.clientWidth);
  }
}
