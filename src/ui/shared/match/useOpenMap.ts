import { mapsAppLink, type Venue } from '@turnout/core/schedule/mapsLink';
import { Platform } from 'react-native';

import { useAction } from '../hooks/useAction';
import { useDevice } from '../hooks/useRuntime';

/** Gives the function that opens the venue in the maps app, or undefined when there is no venue. */
export function useOpenMap(venue: Venue) {
  const { links } = useDevice();
  const open = useAction((url: string) => links.open(url));
  const link = mapsAppLink(venue, Platform.OS);
  return link ? () => open.run(link) : undefined;
}
