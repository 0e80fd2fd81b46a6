import { refuse } from '@turnout/core/refusal';

import type { FakeRoutes, World } from '../world';

const PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export function mediaRoutes({ address, accountOf }: World): FakeRoutes {
  return {
    async 'POST /media'({ token, form }) {
      accountOf(token);
      const file = form?.file;
      if (typeof file !== 'object' || !PICTURE_TYPES.includes(file.type)) refuse('not_a_picture');
      const url = `${address}/media/${crypto.randomUUID()}`;
      // Nothing answers at that address, so the picture goes where the preview looks first.
      const cache = await globalThis.caches?.open('pictures');
      await cache?.put(url, new Response(file as Blob));
      return { status: 201, body: { url } };
    },
  };
}
