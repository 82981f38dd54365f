const RAW_VALUE =
  /[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\d|\b[a-z]+_[a-z_]+\b|\b(undefined|null|NaN)\b|\[object/g;

/** Runs in the page. Text in a horizontal scroller may lie outside the window. */
function findClippedText(elements) {
  const isInScroller = element =>
    !!element &&
    (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  return elements
    .filter(
      element =>
        element.getBoundingClientRect().right > globalThis.innerWidth + 1 && !isInScroller(element),
    )
    .map(({ textContent }) => textContent);
}

/** Runs in the page. A word of more than 14 letters may be wider than a phone, and is skipped. */
function findSplitWords(elements) {
  const textNodes = elements.flatMap(({ childNodes }) => [...childNodes].filter(node => node.data));
  return textNodes.flatMap(node =>
    [...node.data.matchAll(/[\p{L}\p{N}.,:@]+/gu)].flatMap(({ 0: word, index }) => {
      const range = new globalThis.Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      return lineTops.size > 1 && word.length <= 14 ? word : [];
    }),
  );
}

export function getVisibleTexts(app) {
  return app.page.locator('[dir="auto"]:not([aria-hidden="true"] *):not([inert] *):visible');
}

function listClippedNumbers(app) {
  return app.page
    .locator('input[inputmode="decimal"], input[inputmode="numeric"]')
    .evaluateAll(inputs =>
      inputs.filter(input => input.scrollWidth > input.clientWidth).map(({ value }) => value),
    );
}

/** Accessibility faults, clipped text, words that wrap in the middle, and ids, codes or timestamps shown raw. */
export async function listScreenFaults(app) {
  const texts = getVisibleTexts(app);
  const rawValues = (await texts.allTextContents()).join(' ').match(RAW_VALUE) ?? [];
  return [
    ...(await app.accessibilityFaults()),
    ...(await texts.evaluateAll(findClippedText)).map(text => `clipped: ${text}`),
    ...(await listClippedNumbers(app)).map(value => `clipped input: ${value}`),
    ...(await texts.evaluateAll(findSplitWords)).map(word => `split word: ${word}`),
    ...rawValues.map(value => `raw value: ${value}`),
  ];
}
