import assert from 'node:assert/strict';

export async function assertRefused(request, status, code, message = /./) {
  const reply = await request;
  assert.deepEqual([reply.status, reply.body.code], [status, code]);
  assert.match(reply.body.message, message);
}
