// A browser has no system text size, so these functions apply one by React Native's rules.

/** react-native-web reports a constant `fontScale`. This bundle edit makes it a variable. */
export const FONT_SCALE_EDIT = ['fontScale:1,', 'fontScale:window.emulatedFontScale??1,'];

/** Runs in the page. Call it again after a render that mounts text. */
export async function applyFontScale(fontScale) {
  /** React keeps two fibers for an element, and the element can point at the previous one. */
  function getCurrentFiber(element) {
    const readProperty = (prefix) =>
      element[Object.keys(element).find((key) => key.startsWith(prefix))];
    const fiber = readProperty('__reactFiber$');
    return fiber.memoizedProps === readProperty('__reactProps$') ? fiber : fiber.alternate;
  }

  /** The scaling props never reach the DOM, so they are read from the element's React owners. */
  function getTextScale(element) {
    for (let fiber = getCurrentFiber(element); fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function createRule(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getTextScale(element);
    const scaleLength = (length) => (length === 'normal' ? length : `calc(${length} * ${scale})`);
    element.dataset.textStyle = `${fontSize} ${lineHeight} ${scale}`;
    return `[data-text-style="${element.dataset.textStyle}"] {
      font-size: ${scaleLength(fontSize)} !important;
      line-height: ${scaleLength(lineHeight)} !important;
    }`;
  }

  if (window.emulatedFontScale !== fontScale) {
    window.emulatedFontScale = fontScale;
    window.visualViewport.dispatchEvent(new Event('resize'));
  }
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

  document.adoptedStyleSheets = [];
  if (fontScale === 1) return;
  const styleSheet = new CSSStyleSheet();
  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span')].filter((text) =>
    text.checkVisibility(),
  );
  styleSheet.replaceSync([...new Set(texts.map(createRule))].join('\n'));
  document.adoptedStyleSheets = [styleSheet];
}
