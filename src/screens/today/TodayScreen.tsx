import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/clockAtoms';
import { selectedDateAtom } from '@/atoms/dayAtoms';
import { RoundButton } from '@/components/buttons/RoundButton';
import { TitleHeader } from '@/components/headers/TitleHeader';
import { formatDate, formatRelativeDay } from '@/lib/time/formatDate';

import { DayList } from './DayList';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const date = useAtomValue(selectedDateAtom);
  const today = useAtomValue(todayAtom);

  return (
    <View className="flex-1 bg-page">
      <TitleHeader
        title={formatDate(date, 'cccc')}
        subtitle={`${formatDate(date, 'LLLL d')} · ${formatRelativeDay(date, today)}`}
        action={
          <RoundButton
            icon="magnify"
            accessibilityLabel="Search"
            onPress={() => navigation.navigate('Search')}
          />
        }
      />
      <DayList date={date} />
    </View>
  );
}
