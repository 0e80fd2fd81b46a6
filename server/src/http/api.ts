import { id, line } from '@turnout/core/model/fields';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Fastify, with requests and replies typed by each route's zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const teamParams = z.object({ teamId: id });
export const idParams = z.object({ id });
export const teamRowParams = z.object({ teamId: id, id });

export const keyHeader = z.looseObject({ 'idempotency-key': line(1, 200).optional() });

export const listOf = <Row extends z.ZodType>(row: Row) => z.object({ items: z.array(row) });
