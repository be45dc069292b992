import { useAtomValue } from 'jotai';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { positionAtom } from '@/atoms/locationAtoms';
import { settingsAtom } from '@/atoms/settingsAtoms';
import { useOpenAssignment } from '@/hooks/useOpenAssignment';
import { useRuntime } from '@/hooks/useRuntime';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { BLOCK_SPAN_DEG, computeBounds, NEIGHBORHOOD_SPAN_DEG } from '@/lib/geo/bounds';
import { canZoomSeparatePins, listPinAssignments, type MapPin } from '@/lib/geo/mapPins';
import { MIN_TOUCH_TARGET } from '@/lib/theme/layout';

import { type AssignmentList, AssignmentListSheet } from './AssignmentListSheet';
import { LocateButton } from './LocateButton';
import { MapHeader } from './MapHeader';
import { MapNotice } from './MapNotice';
import { UnmappedButton } from './UnmappedButton';
import { useMapScene } from './useMapScene';

const CONTROL_GAP = 12;

export function DayMapView(): ReactElement {
  const { DayMap } = useRuntime().services.maps;
  const openAssignment = useOpenAssignment();
  const controlsBottom = useTabBarInset() + CONTROL_GAP;
  const { homePoint } = useAtomValue(settingsAtom);
  const position = useAtomValue(positionAtom);
  const { content, bounds, moveCamera } = useMapScene();

  const [headerHeight, setHeaderHeight] = useState(0);
  const [openList, setOpenList] = useState<AssignmentList | null>(null);

  const insets = useMemo(
    () => ({ top: headerHeight, bottom: controlsBottom + MIN_TOUCH_TARGET }),
    [headerHeight, controlsBottom],
  );

  const handlePinsPress = useCallback(
    (pins: MapPin[]) => {
      const assignments = listPinAssignments(pins);
      if (canZoomSeparatePins(pins)) moveCamera(computeBounds(pins, BLOCK_SPAN_DEG));
      else if (assignments.length > 1) setOpenList({ title: 'At this spot', assignments });
      else if (assignments[0]) openAssignment(assignments[0]);
    },
    [moveCamera, openAssignment],
  );

  return (
    <View className="flex-1 bg-page">
      <DayMap
        pins={content.pins}
        routes={content.routes}
        homePoint={homePoint}
        position={position}
        bounds={bounds}
        insets={insets}
        onPinsPress={handlePinsPress}
      />
      <MapHeader onHeightChange={setHeaderHeight} />
      <View className="absolute inset-x-4 mt-1" style={{ top: headerHeight }}>
        <MapNotice content={content} />
      </View>
      {content.unmapped.length > 0 && (
        <View className="absolute left-4" style={{ bottom: controlsBottom }}>
          <UnmappedButton
            count={content.unmapped.length}
            onPress={() => setOpenList({ title: 'Not mapped', assignments: content.unmapped })}
          />
        </View>
      )}
      <View className="absolute right-4" style={{ bottom: controlsBottom }}>
        <LocateButton
          onLocate={(point) => moveCamera(computeBounds([point], NEIGHBORHOOD_SPAN_DEG))}
        />
      </View>
      {openList && (
        <AssignmentListSheet
          {...openList}
          onSelect={openAssignment}
          onClose={() => setOpenList(null)}
        />
      )}
    </View>
  );
}
