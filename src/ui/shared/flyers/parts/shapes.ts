/** Each gives SVG path data. A whole pattern is one path, which a phone draws as one view. */

type Point = [x: number, y: number];

export function repeat(count: number, shape: (at: number) => string): string {
  return Array.from({ length: count }, (_, at) => shape(at)).join('');
}

export function rectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function disc(x: number, y: number, radius: number): string {
  const [r, across] = [radius.toFixed(2), (2 * radius).toFixed(2)];
  return `M${(x - radius).toFixed(2)} ${y.toFixed(2)}a${r} ${r} 0 1 0 ${across} 0a${r} ${r} 0 1 0 -${across} 0Z`;
}

/** The point at a distance from a centre, `turn` of the way round from straight up. */
export function around([x, y]: Point, distance: number, turn: number): Point {
  const angle = 2 * Math.PI * turn;
  return [x + distance * Math.sin(angle), y - distance * Math.cos(angle)];
}

export function polygon(points: Point[]): string {
  return `M${points.map(point => point.map(value => value.toFixed(2)).join(' ')).join('L')}Z`;
}

export function star(centre: Point, outer: number, inner = outer * 0.42, tips = 5): string {
  return polygon(
    Array.from({ length: 2 * tips }, (_, at) =>
      around(centre, at % 2 ? inner : outer, at / (2 * tips)),
    ),
  );
}

export function rays(centre: Point, count: number): string {
  return repeat(count, at =>
    polygon([
      centre,
      around(centre, 1200, (at - 0.25) / count),
      around(centre, 1200, (at + 0.25) / count),
    ]),
  );
}

/** A printer's screen of dots, which shrink to nothing at `reach` from the centre. */
export function halftone([x, y]: Point, reach: number, step = 15): string {
  const span = Math.ceil(reach / step);
  return repeat(4 * span, row =>
    repeat(2 * span, column => {
      const [dx, dy] = [(column - span + (row % 2) / 2) * step, (row / 2 - span) * step];
      const radius = step * 0.36 * (1 - Math.hypot(dx, dy) / reach);
      return radius > 0.5 ? disc(x + dx, y + dy, radius) : '';
    }),
  );
}
