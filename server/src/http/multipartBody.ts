import { buffer } from 'node:stream/consumers';

import { Refusal, refuse } from '@turnout/core/refusal';
import type { FastifyRequest } from 'fastify';

const MEGABYTE = 1024 * 1024;

async function readParts(request: FastifyRequest, megabytes: number) {
  const bytes = megabytes * MEGABYTE;
  const tooLarge = () => refuse('file_too_large', { megabytes });
  // With room for the form around the file. Nobody then has to wait for the whole of a large one.
  if (Number(request.headers['content-length']) > bytes + MEGABYTE) tooLarge();

  const limits = { fileSize: bytes, fieldSize: bytes, files: 1, parts: 6 };
  const fields = new Map<string, unknown>();
  for await (const part of request.parts({ limits })) {
    // A part's own `toBuffer` misses a limit that is passed after its last chunk.
    fields.set(part.fieldname, part.type === 'file' ? await buffer(part.file) : part.value);
    if (part.type === 'file' ? part.file.truncated : part.valueTruncated) tooLarge();
  }
  return Object.fromEntries(fields);
}

/** A `preValidation` hook that makes a multipart request's fields its body, with a file as its bytes. */
export function multipartBody(megabytes: number) {
  return async (request: FastifyRequest) => {
    if (!request.isMultipart()) return;
    request.body = await readParts(request, megabytes).catch((error: unknown) => {
      throw error instanceof Refusal ? error : new Refusal('bad_request');
    });
  };
}
