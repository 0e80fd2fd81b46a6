import { refuse } from '@turnout/core/refusal';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies';
import { idParams, type Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';
import { multipartBody } from '../../http/multipartBody';
import { encodePicture } from '../../media/encodePicture';
import { deleteStaleUploads, pictureUrl, storeUpload } from '../../media/pictures';
import { trackPictures } from '../../media/trackPictures';
import { changesTeamOrRoster } from '../../teamData/teamWriter';

const MAX_MEGABYTES = 10;
const REQUESTS_PER_UPLOAD = 20;
// Private, so that a deleted photo does not live on in a proxy.
const CACHE_FOR_GOOD = 'private, max-age=31536000, immutable';

const uploadForm = z.object({
  file: z.instanceof(Buffer).meta({
    type: 'string',
    format: 'binary',
    description: 'A JPEG, PNG or WebP, to serve as a crest or photo in one team',
  }),
});

export function mediaRoutes(api: Api, { db, teams, jobs, settings, clock }: Dependencies) {
  teams.onChange(trackPictures(settings.PUBLIC_URL), changesTeamOrRoster);
  jobs.repeat('deleteStaleUploads', '40 3 * * *', () => deleteStaleUploads(db, clock()));

  api.post(
    '/media',
    {
      config: { rateLimit: { max: Math.ceil(settings.REQUESTS_PER_MINUTE / REQUESTS_PER_UPLOAD) } },
      preValidation: multipartBody(MAX_MEGABYTES),
      schema: {
        consumes: ['multipart/form-data'],
        body: uploadForm,
        response: { 201: z.object({ url: z.string() }) },
      },
    },
    async ({ userId, body }, reply) => {
      const picture = await encodePicture(body.file);
      const id = await storeUpload(db, userId, { ...picture, createdAt: clock() });
      return reply.status(201).send({ url: pictureUrl(settings.PUBLIC_URL, id) });
    },
  );

  api.get(
    '/media/:id',
    { config: PUBLIC, schema: { params: idParams } },
    async ({ params }, reply) => {
      const picture = await db
        .selectFrom('pictures')
        .select(['contentType', 'content'])
        .where('id', '=', params.id)
        .executeTakeFirst();
      const { contentType, content } = picture ?? refuse('not_found');
      return reply.type(contentType).header('cache-control', CACHE_FOR_GOOD).send(content);
    },
  );
}
