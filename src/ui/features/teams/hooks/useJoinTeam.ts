import { failureOf } from '@data/api/apiClient';
import { readAppLink } from '@turnout/core/appLinks';
import type { Team } from '@turnout/core/model/team';
import { joinBody } from '@turnout/core/writes/team';
import { useSchemaForm } from '@ui/shared/forms/useSchemaForm';
import { useServices } from '@ui/shared/hooks/useRuntime';
import { useSession } from '@ui/shared/hooks/useSession';
import { useErrorText } from '@ui/shared/i18n/useErrorText';
import { useEffect } from 'react';

import { useEnterTeam } from './useEnterTeam';

export function useJoinTeam(linkedCode = '') {
  const { api } = useSession();
  const { backend } = useServices();
  const enterTeam = useEnterTeam();
  const errorText = useErrorText();

  const form = useSchemaForm(joinBody, { code: linkedCode }, async body => {
    try {
      const { team } = await api.call<{ team: Team }>('POST', '/teams/join', body);
      await enterTeam(team.id);
    } catch (error) {
      if (failureOf(error)?.code !== 'code_not_found') throw error;
      form.setError('code', { message: errorText(error) });
    }
  });

  // Another link can be opened while this screen is showing.
  const { reset } = form;
  useEffect(() => reset({ code: linkedCode }), [reset, linkedCode]);

  /** People paste the whole invitation as often as the code. */
  function codeIn(typed: string): string {
    const links = typed.split(/\s/).map(word => readAppLink(backend.address, word));
    return links.find(link => link?.kind === 'join')?.value ?? typed;
  }

  return { form, codeIn };
}
