/**
 * Runs in the page. Grows each text as a phone's text size setting does. A browser has no such
 * setting and drops the props that limit it, so they are read from the components above.
 */
export function scaleText(scale: number) {
  function limitOf(element) {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    while ((fiber = fiber?.return)) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  document.adoptedStyleSheets = [];
  const rules = [...document.querySelectorAll('[dir=auto], select')].map((element, at) => {
    const factor = Math.min(scale, limitOf(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.scaled = at;
    return `[data-scaled="${at}"] {
      font-size: calc(${fontSize} * ${factor}) !important;
      line-height: calc(${lineHeight} * ${factor}) !important;
    }`;
  });
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(rules.join(''));
  document.adoptedStyleSheets = [sheet];
}

/** Runs in the page. Lists the texts that are cut off, leave a box around them or break inside a word. */
export function findTextFaults() {
  const SLACK = 1.5;

  function linesOf(node, start, end) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(line => line.width > 0);
  }

  function leavesItsRoom(word, element) {
    const middle = (word.top + word.bottom) / 2;
    for (let box = element; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      if (/auto|scroll/.test(overflowX + overflowY)) return false;
      const { left, right, top, bottom, height } = box.getBoundingClientRect();
      const excess = Math.max(left - word.left, word.right - right, top - middle, middle - bottom);
      if (height > 0 && excess > SLACK) return true;
    }
    return false;
  }

  function faultsOf(element) {
    const isClamped = getComputedStyle(element).overflowX !== 'visible';
    if (isClamped && element.scrollHeight > element.clientHeight + SLACK)
      return [`"${element.textContent}" is cut off`];
    const nodes = [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE);
    return nodes.flatMap(node =>
      [...node.data.matchAll(/[^\s\u00AD\u200B/–-]+/g)].flatMap(({ 0: word, index }) => {
        // A soft hyphen is measured with the letter after it.
        const start = node.data[index - 1] === '\u00AD' ? index + 1 : index;
        const lines = linesOf(node, start, index + word.length);
        // An address has no better place to break.
        if (new Set(lines.map(line => line.bottom)).size > 1 && !word.includes('@'))
          return [`"${word}" breaks`];
        return lines.some(line => leavesItsRoom(line, element)) ? [`"${word}" overflows`] : [];
      }),
    );
  }

  // Flyers have a check of their own, and the ad is its vendor's.
  return [
    ...document.querySelectorAll(
      '[dir=auto]:not(input, textarea, [inert] *, [data-testid=artwork] *, aside *)',
    ),
  ]
    .filter(element => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .flatMap(faultsOf);
}
