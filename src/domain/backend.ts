export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** A file as FormData takes it: by address on a phone, as a Blob in a browser. */
export type Upload = { uri: string; name: string; type: string } | Blob;

export type BackendRequest = {
  method: Method;
  /** With its query, if any. */
  path: string;
  headers?: Record<string, string>;
  body?: unknown;
  /** Sent as multipart, in this order, in place of `body`. */
  form?: Record<string, string | Upload>;
  signal?: AbortSignal;
};

/** Header names are in lower case. `body` is parsed JSON, or else text. */
export type BackendReply<Body = unknown> = {
  status: number;
  headers: Partial<Record<string, string>>;
  body: Body;
};

export type Backend = {
  /** The server's public address, without a trailing slash. */
  address: string;
  /** Rejects only when no reply came. */
  send(request: BackendRequest): Promise<BackendReply>;
};
