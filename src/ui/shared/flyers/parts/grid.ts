import type { Size } from '../canvas';

/** The grid that gives each of `count` cells of about this shape the most room in an area. */
export function gridFor(count: number, area: Size, widthToHeight: number) {
  const grids = Array.from({ length: Math.max(1, count) }, (_, at) => {
    const columns = at + 1;
    const rows = Math.max(1, Math.ceil(count / columns));
    return { columns, rows, width: area.width / columns, height: area.height / rows };
  });
  const room = (cell: Size) => Math.min(cell.width / widthToHeight, cell.height);
  return grids.reduce((best, grid) => (room(grid) > room(best) ? grid : best));
}

/** Deals items in order into groups whose sizes differ by one at most. */
export function inGroups<Item>(items: Item[], count: number): Item[][] {
  const start = (group: number) => Math.ceil((group * items.length) / count);
  return Array.from({ length: count }, (_, at) => items.slice(start(at), start(at + 1)));
}
