import { SPORT_TRAITS, type Sport } from '@turnout/core/model/sports';
import { teamFields } from '@turnout/core/model/team';
import { changedFields } from '@ui/shared/forms/changedFields';
import { typedNumber } from '@ui/shared/forms/typedNumber';
import { useEditorForm } from '@ui/shared/forms/useEditorForm';
import { usePictureUpload } from '@ui/shared/forms/usePictureUpload';
import { useSession } from '@ui/shared/hooks/useSession';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useState } from 'react';

const settingsForm = teamFields.extend({
  maxPlayers: typedNumber.pipe(teamFields.shape.maxPlayers),
});

export function useTeamSettings() {
  const { queue, sendNow } = useSession();
  // As it was when the form opened, so that another manager's edit since then is not undone.
  const [team] = useState(useTeam());

  const form = useEditorForm(
    settingsForm,
    { ...team, maxPlayers: String(team.maxPlayers ?? '') },
    async (values, close) => {
      const body = changedFields(team, values);
      const send = body?.crestUrl ? sendNow : queue;
      if (body) await send(team.id, { kind: 'editTeam', id: team.id, body });
      close();
    },
  );
  const crest = usePictureUpload(url => form.setValue('crestUrl', url, { shouldDirty: true }));

  /** A minimum that is just the sport's usual one follows the sport. */
  function changeSport(next: Sport) {
    const { sport, minPlayers } = form.getValues();
    if (minPlayers === SPORT_TRAITS[sport].minPlayers)
      form.setValue('minPlayers', SPORT_TRAITS[next].minPlayers);
    form.setValue('sport', next, { shouldDirty: true });
  }

  return { form, crest, changeSport };
}
