import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { is24HourAtom } from '@/atoms/clockAtoms';
import { Icon } from '@/components/icons/Icon';
import { CategoryIllustration } from '@/components/illustrations/CategoryIllustration';
import { getScene } from '@/components/illustrations/getScene';
import { useAssignmentLight } from '@/hooks/useAssignmentLight';
import type { Assignment } from '@/lib/permits/assignment';
import { CATEGORY_LABELS } from '@/lib/permits/category';
import { BAND_LABELS, getImpactBand } from '@/lib/scoring/impactBand';
import { buildShareCardText } from '@/lib/share/shareCard';
import { THEME_COLORS } from '@/lib/theme/colors';
import { formatDayHeading } from '@/lib/time/formatDate';
import type { CardRef } from '@/services/sharing/sharing';

import { convertUnitsToPoints, getCardSize } from './cardSize';
import { CardText } from './CardText';

const COLORS = THEME_COLORS.dark;
const NAME_MAX_LINE_COUNT = 6;

type ShareCardProps = { ref: CardRef; assignment: Assignment; caption: string };

function getNameSize({ length }: string): number {
  if (length <= 30) return 32;
  return length <= 60 ? 25 : 19;
}

/** The illustration takes the height that the text leaves. */
export function ShareCard({ ref, assignment, caption }: ShareCardProps): ReactElement {
  const light = useAssignmentLight(assignment);
  const text = buildShareCardText(assignment, light, caption, useAtomValue(is24HourAtom));

  const { name, score, category, date } = assignment;
  const band = getImpactBand(score);
  const bandColor = COLORS[`band-${band}`];
  const margin = convertUnitsToPoints(26);
  const gap = convertUnitsToPoints(6);
  const spokenParts = [
    'Share card',
    name,
    `score ${score}`,
    formatDayHeading(date),
    ...Object.values(text),
  ];

  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      style={{ ...getCardSize(), backgroundColor: getScene(category).inkColor }}
    >
      <View className="flex-1">
        <CategoryIllustration category={category} />
        <View className="flex-row justify-between" style={{ margin }}>
          <CardText isLabel size={12}>
            Dispatch
          </CardText>
          <CardText isLabel size={12}>
            {formatDayHeading(date)}
          </CardText>
        </View>
      </View>
      <View style={{ padding: margin, paddingTop: 2 * gap, gap }}>
        <View className="flex-row items-center" style={{ gap: 2 * gap, marginBottom: -gap }}>
          <CardText size={58} weight="black" color={bandColor}>
            {score}
          </CardText>
          <View>
            <CardText isLabel size={13} color={bandColor}>
              {BAND_LABELS[band]}
            </CardText>
            {category !== 'other' && (
              <CardText isLabel size={13}>
                {CATEGORY_LABELS[category]}
              </CardText>
            )}
          </View>
        </View>
        <CardText size={getNameSize(name)} weight="black" numberOfLines={NAME_MAX_LINE_COUNT}>
          {name}
        </CardText>
        <CardText size={16}>{text.timeLine}</CardText>
        <View className="flex-row items-center" style={{ gap }}>
          <Icon name="weather-sunset" size={convertUnitsToPoints(18)} color="golden-on-sky" />
          <CardText size={16} color={COLORS['golden-on-sky']}>
            {text.goldenLine}
          </CardText>
        </View>
        {text.caption !== '' && (
          <View style={{ marginTop: gap }}>
            <CardText size={15} weight="bold">
              {text.caption}
            </CardText>
          </View>
        )}
        <View className="flex-row items-baseline justify-between" style={{ marginTop: 2 * gap }}>
          <CardText size={15} weight="black">
            Sidelight
          </CardText>
          <CardText isLabel size={10} color={COLORS.secondary}>
            New York City
          </CardText>
        </View>
      </View>
    </View>
  );
}
