import type { Backend, BackendRequest } from '@domain/backend';
import { SECOND } from '@turnout/core/time/instants';

// Well above the five seconds for which the server holds a poll.
const TIMEOUT = 20 * SECOND;
const UPLOAD_TIMEOUT = 120 * SECOND;

function encode({ form, body, headers }: BackendRequest) {
  if (form) {
    const data = new FormData();
    for (const [name, value] of Object.entries(form)) data.append(name, value as Blob);
    return { headers, body: data };
  }
  if (body === undefined) return { headers };
  return {
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
}

export function createHttpBackend(address: string): Backend {
  return {
    address,
    async send(request) {
      const controller = new AbortController();
      const abort = () => controller.abort();
      const timer = setTimeout(abort, request.form ? UPLOAD_TIMEOUT : TIMEOUT);
      request.signal?.addEventListener('abort', abort);
      if (request.signal?.aborted) abort();
      try {
        const response = await fetch(address + request.path, {
          method: request.method,
          signal: controller.signal,
          ...encode(request),
        });
        const headers: Record<string, string> = {};
        response.headers.forEach((value: string, name: string) => (headers[name] = value));
        const text = await response.text();
        const isJson = text !== '' && headers['content-type']?.includes('json');
        return { status: response.status, headers, body: isJson ? JSON.parse(text) : text };
      } finally {
        clearTimeout(timer);
        request.signal?.removeEventListener('abort', abort);
      }
    },
  };
}
