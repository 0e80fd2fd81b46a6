import { columnChoices, importAnswers } from '@turnout/core/imports/preview';
import { line } from '@turnout/core/model/fields';
import { z } from 'zod';

/** Text that is no JSON is left for the schema to refuse. */
function fromJson(field: unknown): unknown {
  if (typeof field !== 'string') return field;
  try {
    return field === '' ? undefined : JSON.parse(field);
  } catch {
    return field;
  }
}

export const importForm = z.object({
  file: z
    .union([z.string(), z.instanceof(Buffer)])
    .meta({ format: 'binary', description: 'A CSV, TSV, XLSX or ICS file, or rows as plain text' }),
  teamName: line(0, 300).optional(),
  answers: z.preprocess(fromJson, importAnswers.optional()).optional(),
  columns: z.preprocess(fromJson, columnChoices.optional()).optional(),
});
