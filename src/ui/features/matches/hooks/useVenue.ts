import {
  earlierVenues,
  isSameGround,
  likelyVenue,
  NO_VENUE,
  venueNamed,
  venuesToOffer,
  type VenueEntry,
} from '@turnout/core/schedule/venues';
import { useTable } from '@ui/shared/hooks/useTeam';
import { useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { MatchFormProps } from './useMatchForm';

/** Keeps the side, the venue's name and its pin in step, so that a pin never leads to another ground. */
export function useVenue(
  { control, getValues, setValue, formState }: MatchFormProps['form'],
  isNew: boolean,
) {
  const table = useTable('matches');
  const venues = useMemo(() => earlierVenues(Object.values(table)), [table]);
  const [venueName, mapPin] = useWatch({ control, name: ['venueName', 'mapPin'] });
  // The venue that the pin came with. A pin that the user pasted has none, and outlasts any name.
  const [pinSource, setPinSource] = useState<VenueEntry>({ venueName, mapPin });
  const isGuess = useRef(isNew);
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function show(venue: VenueEntry, source: VenueEntry) {
    setValue('venueName', venue.venueName, options);
    setValue('mapPin', venue.mapPin, options);
    setPinSource(source);
  }

  function enter(venue: VenueEntry, source = venue) {
    isGuess.current = false;
    show(venue, source);
  }

  const hasLeftPin = !!pinSource.mapPin && !!venueName && !isSameGround(pinSource, venueName);

  return {
    mapPin,
    offered: venuesToOffer(venues, venueName),
    /** The venue whose pin was dropped for the new name, in case only its spelling changed. */
    left: hasLeftPin ? pinSource : undefined,
    pick: (venue: VenueEntry) => enter(venue),
    setPin: (pasted: string) => enter({ venueName, mapPin: pasted }, NO_VENUE),

    setName(typed: string) {
      if (mapPin && !pinSource.mapPin) return enter({ venueName: typed, mapPin }, NO_VENUE);
      const known = venueNamed(venues, typed);
      const source = known?.mapPin ? known : pinSource;
      enter({ venueName: typed, mapPin: isSameGround(source, typed) ? source.mapPin : '' }, source);
    },

    setSide(isHome: boolean) {
      setValue('isHome', isHome, options);
      if (!isGuess.current) return;
      const guess = likelyVenue(Object.values(table), getValues());
      show(guess, guess);
    },
  };
}
