import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { Page } from '@/components/surfaces/Page';
import { QUERY_MAX_LENGTH } from '@/lib/search/searchAssignments';

import { SearchResults } from './SearchResults';
import { useSearchEntries } from './useSearchEntries';

export function SearchScreen(): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const entries = useSearchEntries();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Page
      header={
        <View className="flex-row items-center gap-2 px-4" style={{ paddingTop: top + 10 }}>
          <RoundButton icon="chevron-left" accessibilityLabel="Back" onPress={navigation.goBack} />
          <SearchField
            autoFocus
            accessibilityLabel="Search this week"
            placeholder="Event, street or park"
            maxLength={QUERY_MAX_LENGTH}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
    >
      {entries && deferredQuery.trim() ? (
        <SearchResults entries={entries} query={deferredQuery} />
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
