import { buffer } from 'node:stream/consumers';

import { parseInput, refuse } from '@turnout/core/refusal';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

const MEGABYTE = 1024 * 1024;

const upload = z.object({ file: z.instanceof(Buffer) });
const unreadable = () => refuse('bad_request');

/** The bytes of a multipart request's file. */
export async function readUpload(request: FastifyRequest, megabytes: number): Promise<Buffer> {
  // With room for the form around the file. Nobody then has to wait for the whole of a large one.
  if (Number(request.headers['content-length']) > (megabytes + 1) * MEGABYTE)
    refuse('file_too_large', { megabytes });

  const limits = { fileSize: megabytes * MEGABYTE, parts: 10 };
  const part = await request.file({ limits }).catch(unreadable);
  const file = part && (await buffer(part.file).catch(unreadable));
  // The part's own `toBuffer` misses a limit that is passed after its last chunk.
  if (part?.file.truncated) refuse('file_too_large', { megabytes });
  return parseInput(upload, { file }).file;
}
