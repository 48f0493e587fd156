/** Runs in the page. Text that is cut off by its line, its button or the window, one line each. */
function findClippedText() {
  const pen = document.createElement('canvas').getContext('2d');
  const found = [];
  for (const node of document.querySelectorAll('[dir="auto"], input, textarea')) {
    const field = node.matches('input, textarea');
    const text = field ? node.value || node.placeholder : node.textContent;
    if (!text || !node.checkVisibility({ visibilityProperty: true }) || node.closest('[aria-hidden="true"]')) continue;

    const style = getComputedStyle(node);
    pen.font = `${style.fontSize} ${style.fontFamily}`;
    const ink = pen.measureText(text);
    const line = parseFloat(style.lineHeight) || node.clientHeight;
    const baseline = (line + ink.fontBoundingBoxAscent - ink.fontBoundingBoxDescent) / 2;
    const marksFit = ink.actualBoundingBoxAscent <= baseline + 1 && ink.actualBoundingBoxDescent <= line - baseline + 1;
    if (/[\u0e00-\u0e7f]/.test(text) && !(marksFit && style.fontFamily.includes('Anuphan')))
      found.push(`marks: ${text}`);

    const box = node.getBoundingClientRect();
    const sticksOut = (outer) => box.left < outer.left - 1 || box.right > outer.right + 1;
    let slides = false;
    for (let outer = node; outer; outer = outer.parentElement) {
      slides ||= getComputedStyle(outer).overflowX === 'auto' && outer.scrollWidth > outer.clientWidth;
      slides ||= outer.matches('.leaflet-pane, [data-testid="ticker"]');
    }
    const control = node.closest('[data-tap]');
    if (!slides && sticksOut(document.body.getBoundingClientRect())) found.push(`window: ${text}`);
    if (control && box.width > 24 && sticksOut(control.getBoundingClientRect())) found.push(`control: ${text}`);
  }
  return found;
}

export const clippedText = (page) => page.evaluate(findClippedText);

/** All that a person can read or hear on the page. */
export function wording(page) {
  return page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label], [placeholder]')]
      .filter((node) => node.checkVisibility({ visibilityProperty: true }))
      .flatMap((node) => [node.ariaLabel, node.placeholder]);
    return [document.title, document.body.innerText, ...labels].join('\n');
  });
}

/** How much has moved since the page loaded, as browsers score it. Under 0.1 counts as good. */
export function layoutShift(page) {
  return page.evaluate(() => {
    const observer = new PerformanceObserver(() => {});
    observer.observe({ type: 'layout-shift', buffered: true });
    return observer.takeRecords().reduce((sum, shift) => sum + shift.value, 0);
  });
}
