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

/** Accessibility faults, text past the window's edge, and ids, codes or timestamps shown raw. */
export async function listScreenFaults(app) {
  const texts = app.page.locator('[dir="auto"]:not([aria-hidden="true"] *):not([inert] *):visible');
  const rawValues = (await texts.allTextContents()).join(' ').match(RAW_VALUE) ?? [];
  return [
    ...(await app.accessibilityFaults()),
    ...(await texts.evaluateAll(findClippedText)).map(text => `clipped: ${text}`),
    ...rawValues.map(value => `raw value: ${value}`),
  ];
}
