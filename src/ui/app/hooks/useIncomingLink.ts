import { readAppLink, type AppLink } from '@turnout/core/appLinks';
import { usePreference, useServices } from '@ui/shared/hooks/useRuntime';
import { useEffect, useState } from 'react';

export type IncomingLink = { link: AppLink | null; setLink(link: AppLink | null): void };

/** Holds the link that opened the app until a screen can take it. An invite is also stored, to outlast sign-up. */
export function useIncomingLink(): IncomingLink {
  const { device, backend } = useServices();
  const [, setPendingInvite] = usePreference('pendingInvite');
  const [link, setLink] = useState<AppLink | null>(null);

  useEffect(
    () =>
      device.links.onOpened(url => {
        const opened = readAppLink(backend.address, url);
        if (opened?.kind === 'join') setPendingInvite(opened.value);
        else setLink(opened);
      }),
    [device, backend, setPendingInvite],
  );

  return { link, setLink };
}
