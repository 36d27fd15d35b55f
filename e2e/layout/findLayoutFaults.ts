/**
 * Runs in the page, so it cannot refer to anything outside itself. Returns one description for each
 * fault of the top dialog or sheet, or of the screen when none is open.
 */
export function findLayoutFaults({ userTexts }) {
  const TOLERANCE = 1.5;
  const MIN_TARGET_SIZE = 44;
  const MIN_GRID_CELL_WIDTH = 30;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=checkbox], [role=radio], [role=slider], [role=switch]';

  const getBox = (element) => element.getBoundingClientRect();
  const isControl = (element) => element.matches(CONTROL_SELECTOR);
  const isText = (element) => element.matches('[dir=auto]:not(input, textarea)');
  // Focus's lock disables the scrolling of its notes.
  const isScrollView = (element) =>
    element.dataset.testid === 'focus-notes' ||
    /auto|scroll/.test(getComputedStyle(element).overflowY);
  const hasUserText = (text) => userTexts.some((userText) => text.includes(userText));
  const areRelated = (first, second) => first.contains(second) || second.contains(first);

  function describeElement(element) {
    const name = element.dataset.testid ?? element.ariaLabel ?? element.textContent;
    return `"${name.slice(0, 40)}"`;
  }

  function listAncestors(element) {
    const parent = element.parentElement;
    if (parent === document.body) return [parent];
    const hasBox = parent.offsetWidth > 0 && !parent.querySelector('[aria-modal]');
    return hasBox ? [parent, ...listAncestors(parent)] : listAncestors(parent);
  }

  /** A negative margin extends a touch target past its parent on purpose. */
  function overflowsAncestor(element) {
    const box = getBox(element);
    const ancestors = listAncestors(element);
    const scrollViewIndex = ancestors.findIndex(isScrollView);
    let allowance = TOLERANCE;
    return ancestors.some((ancestor, index) => {
      const margins = getComputedStyle(ancestors[index - 1] ?? element).margin.split(' ');
      allowance -= Math.min(0, ...margins.map(parseFloat));
      const { left, right, top, bottom } = getBox(ancestor);
      const canScroll = scrollViewIndex >= 0 && index >= scrollViewIndex;
      const horizontalExcess = Math.max(left - box.left, box.right - right);
      const verticalExcess = canScroll ? 0 : Math.max(top - box.top, box.bottom - bottom);
      return Math.max(horizontalExcess, verticalExcess) > allowance;
    });
  }

  function hasHiddenLine(text) {
    return text.scrollHeight > text.clientHeight + parseFloat(getComputedStyle(text).fontSize) / 2;
  }

  /** Only names and notes may end in an ellipsis. */
  function isTruncated(text) {
    if (hasUserText(text.textContent)) return false;
    return text.scrollWidth > text.clientWidth || hasHiddenLine(text);
  }

  /** The line after an ellipsis is still drawn, inside the text's bottom padding. */
  function showsPartialLine(text) {
    return parseFloat(getComputedStyle(text).paddingBottom) > 0 && hasHiddenLine(text);
  }

  /** A typed name can scroll inside its field, but a placeholder or a number must fit. */
  function clipsContent(input) {
    const { fontWeight, fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.font = `${fontWeight} ${fontSize} ${fontFamily}`;
    const { width } = context.measureText(
      /^\d+$/.test(input.value) ? input.value : input.placeholder,
    );
    return width > input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
  }

  function hasBrokenWord(text) {
    const textNodes = [...text.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    return textNodes.some((node) =>
      [...node.data.matchAll(/[\p{L}.@]+/gu)].some(({ 0: word, index }) => {
        if (hasUserText(word)) return false;
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      }),
    );
  }

  function isTooSmall(control) {
    if (control.closest('[aria-hidden=true]')) return false;
    const isGridCell = control.closest('[data-testid=pattern-grid]');
    const minWidth = isGridCell ? MIN_GRID_CELL_WIDTH : MIN_TARGET_SIZE;
    return control.offsetWidth < minWidth || control.offsetHeight < MIN_TARGET_SIZE;
  }

  function isCollapsed(scrollView) {
    return scrollView.clientHeight < Math.min(MIN_TARGET_SIZE, scrollView.scrollHeight - TOLERANCE);
  }

  function intersectBoxes(boxes) {
    const left = Math.max(...boxes.map((box) => box.left));
    const top = Math.max(...boxes.map((box) => box.top));
    const width = Math.min(...boxes.map((box) => box.right)) - left;
    const height = Math.min(...boxes.map((box) => box.bottom)) - top;
    return Math.min(width, height) > TOLERANCE ? new DOMRect(left, top, width, height) : null;
  }

  function findOverlaps(elements) {
    const items = elements
      .map((element) => {
        const scrollViews = listAncestors(element).filter(isScrollView);
        return { element, box: intersectBoxes([element, ...scrollViews].map(getBox)) };
      })
      .filter(({ element, box }) => box && !element.closest('[data-testid=toast]'));
    return items.flatMap((first, index) =>
      items
        .slice(index + 1)
        .filter(({ box }) => intersectBoxes([first.box, box]))
        .filter(({ element }) => !areRelated(first.element, element))
        .map(
          ({ element }) => `${describeElement(first.element)} overlaps ${describeElement(element)}`,
        ),
    );
  }

  function describeFaults(elements, hasFault, description) {
    return elements.filter(hasFault).map((element) => `${describeElement(element)} ${description}`);
  }

  function findTopLayer() {
    const modal = [...document.querySelectorAll('[aria-modal]')].at(-1);
    const setlistSheet = document.querySelector(
      ':has([data-testid=stage-sheet-handle]):not(:has([data-testid=stage-sheet-toggle]))',
    );
    return modal ?? setlistSheet ?? document.body;
  }

  const elements = [...findTopLayer().querySelectorAll('*')].filter(
    (element) => element instanceof HTMLElement && element.checkVisibility(),
  );
  const texts = elements.filter(isText);
  const controls = elements.filter(isControl);
  const inputs = controls.filter((control) => control.matches('input'));
  return [
    ...describeFaults([...texts, ...controls], overflowsAncestor, 'overflows its container'),
    ...describeFaults(texts, isTruncated, 'is truncated'),
    ...describeFaults(texts, showsPartialLine, 'shows part of a line'),
    ...describeFaults(inputs, clipsContent, 'clips its content'),
    ...describeFaults(texts, hasBrokenWord, 'breaks inside a word'),
    ...describeFaults(controls, isTooSmall, 'is too small to tap'),
    ...describeFaults(elements.filter(isScrollView), isCollapsed, 'is too short to scroll'),
    ...findOverlaps(texts),
    // The tempo field lies inside the dial by design.
    ...findOverlaps(controls.filter((control) => control.dataset.testid !== 'stage-bpm')),
  ];
}
