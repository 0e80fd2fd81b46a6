import { refuse } from '../refusal';

/** When each field was last written. Only the server keeps these: on a phone, its own write wins. */
type Stamps = Partial<Record<string, string>>;

function stampsOf(row: object): Stamps {
  return (row as { stamps?: Stamps }).stamps ?? {};
}

export function isOvertaken(row: object, field: string, updatedAt: string): boolean {
  return (stampsOf(row)[field] ?? '') > updatedAt;
}

export function stamped<Row extends object>(row: Row, field: string, updatedAt: string): Row {
  return { ...row, stamps: { ...stampsOf(row), [field]: updatedAt } };
}

/** Sets each given field, unless a later write has set it. */
export function mergeFields<Row extends object>(
  before: Row,
  changes: NoInfer<Partial<Row>>,
  updatedAt: string,
) {
  let row = before;
  const overtaken: string[] = [];
  for (const [field, value] of Object.entries(changes)) {
    if (value === undefined) continue;
    if (!isOvertaken(row, field, updatedAt))
      row = stamped({ ...row, [field]: value }, field, updatedAt);
    else if (value !== row[field as keyof Row]) overtaken.push(field);
  }
  return { row, overtaken };
}

/** As `mergeFields`, but refuses an edit of which nothing stands. */
export function editFields<Row extends object>(
  before: Row,
  changes: NoInfer<Partial<Row>>,
  updatedAt: string,
) {
  const merged = mergeFields(before, changes, updatedAt);
  if (merged.row === before && merged.overtaken.length > 0) refuse('overtaken');
  return merged;
}
