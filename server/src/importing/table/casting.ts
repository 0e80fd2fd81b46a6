import { COLUMN_ROLES, type ColumnChoices, type ColumnRole } from '@turnout/core/imports/preview';

import { holds, namedAs, type CellTest, type Column } from './column';

export type Layout = Partial<Record<ColumnRole, number>>;

/** Hands out roles, each column and each role once. The first claim stands. */
export function startCasting(columns: Column[], choices: ColumnChoices) {
  const layout: Layout = {};
  for (const role of COLUMN_ROLES) {
    const index = choices[role];
    if (typeof index === 'number') layout[role] = index;
  }
  const free = () => columns.filter(({ index }) => !Object.values(layout).includes(index));
  const isOpen = (role: ColumnRole) => !(role in layout || role in choices);

  function cast(role: ColumnRole, find: (free: Column[]) => Column | undefined) {
    const column = isOpen(role) ? find(free()) : undefined;
    if (column) layout[role] = column.index;
  }

  return {
    layout,
    free,
    cast,
    has: (...roles: ColumnRole[]) => roles.some(role => role in layout),
    columnOf: (role: ColumnRole) => columns.find(({ index }) => index === layout[role]),
    byHeader: (role: ColumnRole, test: CellTest, share?: number) =>
      cast(role, candidates => namedAs(candidates, role, test, share)[0]),
    byCells: (role: ColumnRole, test: CellTest, mayBe: (column: Column) => boolean, share = 0.7) =>
      cast(role, candidates => candidates.find(each => mayBe(each) && holds(each, test, share))),
    castPair(roles: ColumnRole[], find: (free: Column[]) => (Column | undefined)[] | undefined) {
      const pair = roles.every(isOpen) ? find(free()) : undefined;
      if (pair?.every(Boolean)) roles.forEach((role, place) => cast(role, () => pair[place]));
    },
  };
}

export type Casting = ReturnType<typeof startCasting>;
