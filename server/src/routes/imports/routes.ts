import { IMPORT_LIMITS, importPreview } from '@turnout/core/imports/preview';
import { refuse } from '@turnout/core/refusal';

import type { Dependencies } from '../../dependencies';
import { teamParams, type Api } from '../../http/api';
import { multipartBody } from '../../http/multipartBody';
import { createPreviewThread } from '../../importing/thread/previewThread';
import { requireRole } from '../../teamData/access';
import { ALL_ROWS, loadRows } from '../../teamData/loadRows';
import { importForm } from './form';

export function importRoutes(api: Api, { db, clock }: Dependencies) {
  const thread = createPreviewThread();
  const readForm = multipartBody(IMPORT_LIMITS.megabytes);
  api.addHook('onClose', thread.stop);

  api.post(
    '/teams/:teamId/import-preview',
    {
      schema: {
        description: 'Reads a schedule and says what it would change. Saves nothing.',
        consumes: ['multipart/form-data'],
        params: teamParams,
        body: importForm,
        response: { 200: importPreview },
      },
      async preValidation(request) {
        const params = teamParams.safeParse(request.params).data ?? refuse('not_found');
        await requireRole(db, request.userId, params, 'manager');
        await readForm(request);
      },
    },
    async ({ params, body }) => {
      const { team, matches } = await loadRows(db, params.teamId, { matches: ALL_ROWS });
      return thread.preview(body, { team, calendar: Object.values(matches), now: clock() });
    },
  );
}
