import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { SearchField } from '@/components/forms/SearchField';
import { Page } from '@/components/surfaces/Page';
import { useHeaderInset } from '@/hooks/useHeaderInset';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { QUERY_MAX_LENGTH } from '@/lib/search/searchAssignments';

import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const navigation = useNavigation();
  const headerInset = useHeaderInset();
  const isLargeText = useIsLargeText();
  const [query, setQuery] = useState('');
  // A typed character shows at once, and interrupts the rendering of older results.
  const searchedQuery = useDeferredValue(query);

  return (
    <Page
      header={
        <View className="flex-row items-center gap-2 px-4" style={{ paddingTop: headerInset }}>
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
      <SearchResults query={searchedQuery} />
    </Page>
  );
}
