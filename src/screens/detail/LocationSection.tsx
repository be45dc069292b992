import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Notice } from '@/components/feedback/Notice';
import { FormRow } from '@/components/forms/FormRow';
import { SetLocationLink } from '@/components/location/SetLocationLink';
import { AppText } from '@/components/text/AppText';
import { useDistanceKm } from '@/hooks/useDistanceKm';
import { useGeocode } from '@/hooks/useGeocode';
import { useRuntime } from '@/hooks/useRuntime';
import { formatDistance } from '@/lib/geo/distance';
import type { Assignment } from '@/lib/permits/assignment';
import { BOROUGH_LABELS } from '@/lib/permits/borough';
import { listLocationEntries } from '@/lib/text/locationEntries';

import { DetailSection } from './DetailSection';

const COLLAPSED_ENTRY_COUNT = 3;
const UNMAPPED_TITLES = { failed: 'Location not mapped', pending: 'Not on the map yet' };

function LocationEntries({ locationText }: { locationText: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  const entries = listLocationEntries(locationText);
  // Hiding a single entry would save no space.
  const isCollapsible = entries.length > COLLAPSED_ENTRY_COUNT + 1;
  const shownEntries =
    isCollapsible && !isExpanded ? entries.slice(0, COLLAPSED_ENTRY_COUNT) : entries;

  return (
    <View className={`items-start gap-2 px-4 pt-3.5 ${isCollapsible ? '' : 'pb-3.5'}`}>
      {shownEntries.map((entry) => (
        <AppText selectable key={entry} variant="callout">
          {entry}
        </AppText>
      ))}
      {isCollapsible && (
        <LinkButton
          label={isExpanded ? 'Show fewer' : `Show all ${entries.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

export function LocationSection({ assignment }: { assignment: Assignment }): ReactElement {
  const { isAvailable, RouteMap } = useRuntime().services.maps;
  const geocode = useGeocode(assignment);
  const distanceKm = useDistanceKm(assignment);

  const { locationText, locationLabel, borough, closureType, score } = assignment;

  return (
    <DetailSection title="Where">
      {geocode.status !== 'ok' && (
        <Notice
          icon="map-marker-off-outline"
          title={UNMAPPED_TITLES[geocode.status]}
          message="Light is shown for the city center."
        />
      )}
      <View className="overflow-hidden rounded-2xl bg-surface">
        {geocode.status === 'ok' && isAvailable && (
          <View className="pointer-events-none h-44">
            <RouteMap result={geocode.result} score={score} />
          </View>
        )}
        <LocationEntries locationText={locationText || locationLabel} />
        <FormRow label="Borough" value={BOROUGH_LABELS[borough]} />
        <FormRow label="Distance" value={formatDistance(distanceKm)}>
          {geocode.status !== 'failed' && <SetLocationLink />}
        </FormRow>
        <FormRow label="Closure" value={closureType ?? 'None'} />
      </View>
    </DetailSection>
  );
}
