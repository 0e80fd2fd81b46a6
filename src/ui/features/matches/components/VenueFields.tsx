import { readMapPin, writeMapPin } from '@turnout/core/schedule/mapPin';
import { Pill } from '@ui/shared/components/Pill';
import { Segments } from '@ui/shared/components/Segments';
import { Stack } from '@ui/shared/components/Stack';
import { Bound, BoundText } from '@ui/shared/forms/Bound';
import { useTranslation } from 'react-i18next';

import type { MatchFormProps } from '../hooks/useMatchForm';
import { useVenue } from '../hooks/useVenue';

export function VenueFields({ form, isNew }: MatchFormProps & { isNew: boolean }) {
  const { t } = useTranslation(['matches', 'terms']);
  const { mapPin, offered, left, pick, setName, setPin, setSide } = useVenue(form, isNew);
  const sides = [
    { value: true, label: t('terms:side.home') },
    { value: false, label: t('terms:side.away') },
  ];

  function describePin(pasted: string) {
    const pin = pasted.trim() ? readMapPin(pasted) : null;
    if (!pin) return undefined;
    if (pin.mapUrl) return t('editor.linkKept');
    const coordinates = writeMapPin(pin);
    return coordinates === pasted ? undefined : t('editor.pinnedAt', { coordinates });
  }

  return (
    <>
      <Bound control={form.control} name="isHome">
        {({ value }) => (
          <Segments label={t('editor.side')} options={sides} value={value} onChange={setSide} />
        )}
      </Bound>
      <BoundText
        control={form.control}
        name="venueName"
        label={t('editor.venue')}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={setName}
      />
      {offered.length > 0 && (
        <Stack row wrap gap="sm">
          {offered.map(venue => (
            <Pill
              key={venue.venueName}
              icon={venue.mapPin ? 'map-marker-outline' : 'history'}
              label={venue.venueName}
              onPress={() => pick(venue)}
            />
          ))}
        </Stack>
      )}
      <BoundText
        control={form.control}
        name="mapPin"
        label={t('editor.mapPin')}
        placeholder={t('editor.mapPinPlaceholder')}
        hint={describePin(mapPin)}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setPin}
      />
      {left && (
        <Stack row>
          <Pill
            icon="undo"
            label={t('editor.keepPin', { venue: left.venueName })}
            onPress={() => setPin(left.mapPin)}
          />
        </Stack>
      )}
    </>
  );
}
