import { playerFields, rosterOf, type Membership } from '@turnout/core/model/membership';
import { changedFields } from '@ui/shared/forms/changedFields';
import { typedNumber } from '@ui/shared/forms/typedNumber';
import { useEditorForm, type CloseEditor } from '@ui/shared/forms/useEditorForm';
import { usePictureUpload } from '@ui/shared/forms/usePictureUpload';
import { useDevice } from '@ui/shared/hooks/useRuntime';
import { useSession } from '@ui/shared/hooks/useSession';
import { useTable, useTeam } from '@ui/shared/hooks/useTeam';
import { useState } from 'react';
import type { z } from 'zod';

const playerForm = playerFields.extend({
  shirtNumber: typedNumber.pipe(playerFields.shape.shirtNumber),
  position: playerFields.shape.position.unwrap().transform(typed => typed || null),
});

const formValuesOf = (member?: Membership) => ({
  playerName: member?.playerName ?? '',
  shirtNumber: String(member?.shirtNumber ?? ''),
  position: member?.position ?? '',
  photoUrl: member?.photoUrl ?? null,
});

export function usePlayerEditor(membershipId?: string) {
  const { queue, sendNow } = useSession();
  const { newId } = useDevice();
  const team = useTeam();
  const memberships = useTable('memberships');
  const [id] = useState(membershipId ?? newId);
  const [opened] = useState(memberships[id]);

  async function save(values: z.output<typeof playerForm>, close: CloseEditor) {
    const changes = opened ? changedFields(opened, values) : values;
    const send = changes?.photoUrl ? sendNow : queue;
    if (!membershipId) await send(team.id, { kind: 'addPlayer', id, body: values });
    else if (changes) await send(team.id, { kind: 'editMember', id, body: changes });
    close();
  }

  const form = useEditorForm(playerForm, formValuesOf(opened), save);
  const photo = usePictureUpload(url => form.setValue('photoUrl', url, { shouldDirty: true }));
  const number = form.watch('shirtNumber');
  const alsoWearing = rosterOf(memberships).find(
    other => other.id !== id && String(other.shirtNumber) === number,
  );

  return { form, photo, alsoWearing };
}
