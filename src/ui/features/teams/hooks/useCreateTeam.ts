import { teamFields, type Team } from '@turnout/core/model/team';
import { changedFields } from '@ui/shared/forms/changedFields';
import { useEditorForm } from '@ui/shared/forms/useEditorForm';
import { usePictureUpload } from '@ui/shared/forms/usePictureUpload';
import { useDevice } from '@ui/shared/hooks/useRuntime';
import { useSession } from '@ui/shared/hooks/useSession';
import { useLocale } from '@ui/shared/i18n/useFormats';
import { useState } from 'react';

import { useEnterTeam } from './useEnterTeam';

const newTeamForm = teamFields.pick({ name: true, sport: true, crestUrl: true, timeZone: true });

export function useCreateTeam() {
  const { api, sendNow } = useSession();
  const { timeZone, currency } = useLocale();
  const enterTeam = useEnterTeam();
  // One id for every try, so that a lost reply cannot make a second team.
  const [id] = useState(useDevice().newId);

  const form = useEditorForm(
    newTeamForm,
    { name: '', sport: 'soccer', crestUrl: null, timeZone },
    async values => {
      const team = await api.call<Team>('POST', '/teams', { ...values, id, currency });
      const sinceFirstTry = changedFields(team, values);
      if (sinceFirstTry) await sendNow(id, { kind: 'editTeam', id, body: sinceFirstTry });
      await enterTeam(id);
    },
  );
  const crest = usePictureUpload(url => form.setValue('crestUrl', url, { shouldDirty: true }));

  return { form, crest };
}
