import { columnChoices, IMPORT_LIMITS, importAnswers } from '@turnout/core/imports/preview';
import { line } from '@turnout/core/model/fields';
import { refuse } from '@turnout/core/refusal';
import type { FastifyRequest } from 'fastify';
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

const { bytes, megabytes } = IMPORT_LIMITS;

/** A multipart request's fields by name, in whatever order they come, with a file as its bytes. */
export async function readParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  const limits = { fileSize: bytes, fieldSize: bytes, files: 1, parts: 6 };
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field' && part.valueTruncated) throw new RequestFileTooLargeError();
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    if (error instanceof RequestFileTooLargeError) refuse('file_too_large', { megabytes });
    refuse('bad_request');
  }
  return Object.fromEntries(fields);
}
