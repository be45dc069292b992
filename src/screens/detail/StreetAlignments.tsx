import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { is24HourAtom } from '@/atoms/clockAtoms';
import { LinkButton } from '@/components/buttons/LinkButton';
import { IconText } from '@/components/text/IconText';
import { describeAlignments } from '@/lib/light/describeStreetLight';
import { bindUnits } from '@/lib/text/bindUnits';
import { formatTime } from '@/lib/time/formatTime';
import { containsInstant, type TimeSpan } from '@/lib/time/timeSpan';

type StreetAlignmentsProps = {
  alignments: number[];
  streetName: string;
  span: TimeSpan;
  onSelect: (epochMs: number) => void;
};

/** When the sun is in line with the street, with a shortcut to each such time within `span`. */
export function StreetAlignments({
  alignments,
  streetName,
  span,
  onSelect,
}: StreetAlignmentsProps): ReactElement {
  const is24Hour = useAtomValue(is24HourAtom);
  const reachableAlignments = alignments.filter((epochMs) => containsInstant(span, epochMs));

  return (
    <View className="flex-row flex-wrap items-center gap-x-4 border-t-hairline border-separator px-4">
      <View className="grow basis-32 py-3">
        <IconText
          icon="white-balance-sunny"
          variant="chip"
          color={reachableAlignments.length > 0 ? 'golden' : 'secondary'}
        >
          {bindUnits(describeAlignments(alignments, span, streetName, is24Hour))}
        </IconText>
      </View>
      {reachableAlignments.map((epochMs) => (
        <LinkButton
          key={epochMs}
          label={`Show ${formatTime(epochMs, is24Hour)}`}
          onPress={() => onSelect(epochMs)}
        />
      ))}
    </View>
  );
}
