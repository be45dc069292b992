import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { is24HourAtom, nowMsAtom } from '@/atoms/clockAtoms';
import { StreetLightDiagram } from '@/components/charts/StreetLightDiagram';
import { TimeSlider } from '@/components/charts/TimeSlider';
import { AppText } from '@/components/text/AppText';
import { useAssignmentLight } from '@/hooks/useAssignmentLight';
import { useGeocode } from '@/hooks/useGeocode';
import { CITY_CENTER } from '@/lib/geo/coordinates';
import { describeStreetLight } from '@/lib/light/describeStreetLight';
import { getDefaultSliderMs, getSliderSpan } from '@/lib/light/sliderSpan';
import { computeStreetLight, findAlignments } from '@/lib/light/streetLight';
import type { Assignment } from '@/lib/permits/assignment';
import { bindUnits } from '@/lib/text/bindUnits';
import { clamp } from '@/utils/clamp';

import { DetailSection } from './DetailSection';
import { StreetAlignments } from './StreetAlignments';
import { SunReadout } from './SunReadout';

export function StreetLightSection({ assignment }: { assignment: Assignment }): ReactElement {
  const geocode = useGeocode(assignment);
  const light = useAssignmentLight(assignment);
  const nowMs = useAtomValue(nowMsAtom);
  const is24Hour = useAtomValue(is24HourAtom);
  const [selectedMs, setSelectedMs] = useState<number | null>(null);

  const result = geocode.status === 'ok' ? geocode.result : null;
  const site = useMemo(
    () => ({ point: result ?? CITY_CENTER, bearingDeg: result?.bearingDeg ?? null, light }),
    [result, light],
  );
  const alignments = useMemo(() => findAlignments(site), [site]);

  const hasStreet = site.bearingDeg !== null;
  const streetName = result?.streetName ?? null;
  const span = getSliderSpan(assignment, light);
  const defaultMs = getDefaultSliderMs(assignment, light, nowMs);
  const epochMs = clamp(selectedMs ?? defaultMs, span.startMs, span.endMs);
  const streetLight = computeStreetLight(site, epochMs);
  const { title, sentence } = describeStreetLight(streetLight, epochMs, light, is24Hour);

  return (
    <DetailSection title={hasStreet ? 'Light on this street' : 'Where the sun is'}>
      <View className="overflow-hidden rounded-2xl bg-surface">
        <View>
          <StreetLightDiagram site={site} streetLight={streetLight} />
          <SunReadout epochMs={epochMs} streetLight={streetLight} streetName={streetName} />
        </View>
        {/* The slider stands above the text, whose height changes while it is dragged. */}
        <View className="px-1 pt-1">
          <TimeSlider span={span} light={light} valueMs={epochMs} onChange={setSelectedMs} />
        </View>
        <View accessible className="gap-0.5 px-4 py-3">
          <AppText variant="rowName">{title}</AppText>
          <AppText variant="callout" color="secondary">
            {bindUnits(sentence)}
          </AppText>
        </View>
        {hasStreet && (
          <StreetAlignments
            alignments={alignments}
            streetName={streetName ?? 'the street'}
            span={span}
            onSelect={setSelectedMs}
          />
        )}
      </View>
      <AppText variant="metadata" color="secondary" className="-mt-1">
        Direction only. Buildings and trees can block the sun.
      </AppText>
    </DetailSection>
  );
}
