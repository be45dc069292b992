import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { Page } from '@/components/surfaces/Page';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { QUERY_MAX_LENGTH } from '@/lib/search/searchAssignments';
import { runAfterNextFrame } from '@/utils/runAfterNextFrame';

import { SearchResults } from './SearchResults';
import { useSearchEntries } from './useSearchEntries';

export function SearchScreen(): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const entries = useSearchEntries();
  const [query, setQuery] = useState('');
  const [searchedQuery, setSearchedQuery] = useState('');

  // A typed character shows before its results are rendered.
  useEffect(() => runAfterNextFrame(() => setSearchedQuery(query)), [query]);

  return (
    <Page
      header={
        <View className="flex-row items-center gap-2 px-4" style={{ paddingTop: top + 10 }}>
          <RoundButton icon="chevron-left" accessibilityLabel="Back" onPress={navigation.goBack} />
          <SearchField
            autoFocus
            accessibilityLabel="Search this week"
            placeholder={isLargeText ? 'Search' : 'Event, street or park'}
            maxLength={QUERY_MAX_LENGTH}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
    >
      {entries && searchedQuery.trim() ? (
        <SearchResults entries={entries} query={searchedQuery} />
      ) : (
        <EmptyState
          icon="magnify"
          title="Search the whole week"
          message="Every permit in the five boroughs, routine ones included. Try “parade” or “5th Ave”."
        />
      )}
    </Page>
  );
}
