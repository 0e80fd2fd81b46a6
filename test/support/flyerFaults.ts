/**
 * Runs in the proof page. Measures the ink of each line on each flyer, and lists the lines that
 * wrap, leave their room or the flyer, are too small to read, or touch another line.
 */
export function measureFlyers(proofs: Element[]) {
  const [MARGIN, SMALLEST_FONT] = [8, 5];
  const pen = document.createElement('canvas').getContext('2d');

  function measure(line: HTMLElement) {
    const { font, fontSize } = getComputedStyle(line);
    const range = document.createRange();
    range.selectNodeContents(line);
    const { left, right, top, bottom, width, height } = range.getBoundingClientRect();
    pen.font = font;
    const ink = pen.measureText(line.textContent);
    const baseline = top + ink.fontBoundingBoxAscent;
    const isUpright = Math.abs(width - ink.width) <= Math.abs(height - ink.width) || width > height;
    return {
      text: line.textContent,
      size: parseFloat(fontSize),
      wraps: range.getClientRects().length > 1,
      room: line.parentElement.getBoundingClientRect(),
      left,
      right,
      top: isUpright ? baseline - ink.actualBoundingBoxAscent : top,
      bottom: isUpright ? baseline + ink.actualBoundingBoxDescent : bottom,
      ...(!isUpright && {
        left: left + ink.fontBoundingBoxAscent - ink.actualBoundingBoxAscent,
        right: left + ink.fontBoundingBoxAscent + ink.actualBoundingBoxDescent,
      }),
    };
  }

  const isInside = (inner, outer, margin) =>
    Math.min(
      inner.left - outer.left,
      outer.right - inner.right,
      inner.top - outer.top,
      outer.bottom - inner.bottom,
    ) >= margin;
  const overlap = (a, b) =>
    Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top);

  return proofs.map(proof => {
    const flyer = proof.querySelector('[data-testid=artwork]');
    const elements = [...flyer.querySelectorAll<HTMLElement>('[dir=auto]')];
    const faults = elements
      .map(measure)
      .filter(line => !isInside(line, flyer.getBoundingClientRect(), MARGIN))
      .map(line => `${line.text} leaves the flyer`);

    // The upright boxes of tilted lines overlap where their letters do not.
    for (const part of flyer.querySelectorAll<HTMLElement>('[style*=rotate]:not([style*="90deg"])'))
      part.style.transform = 'none';

    const lines = elements.map(measure);
    for (const [at, line] of lines.entries()) {
      if (line.wraps) faults.push(`${line.text} wraps`);
      if (line.size < SMALLEST_FONT) faults.push(`${line.text} is tiny`);
      if (!isInside(line, line.room, -1.5 - line.size / 6))
        faults.push(`${line.text} leaves its room`);
      // Ink is measured in whole pixels, rounded outwards.
      const touched = lines.slice(at + 1).filter(other => overlap(line, other) > 1.5);
      faults.push(...touched.map(other => `${line.text} overlaps ${other.text}`));
    }
    return { name: proof.ariaLabel, text: flyer.textContent, faults };
  });
}
