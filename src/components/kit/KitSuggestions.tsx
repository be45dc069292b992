import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { FormGroup } from '@/components/forms/FormGroup';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { useAssignmentLight } from '@/hooks/useAssignmentLight';
import { KIT_ITEMS } from '@/lib/kit/kitItems';
import { suggestKitItems } from '@/lib/kit/suggestKitItems';
import type { Assignment } from '@/lib/permits/assignment';

import { KitPhoto } from './KitPhoto';

export function KitSuggestions({ assignment }: { assignment: Assignment }): ReactElement {
  const navigation = useNavigation();
  const light = useAssignmentLight(assignment);

  return (
    <View className="gap-2">
      <AppText role="heading" variant="heading">
        What to bring
      </AppText>
      <FormGroup>
        {suggestKitItems(assignment, light).map((id) => (
          <Touchable
            key={id}
            accessibilityLabel={`${KIT_ITEMS[id].name}, ${KIT_ITEMS[id].summary}`}
            onPress={() => navigation.navigate('KitItem', { id })}
            className="flex-row items-center gap-3 border-t-hairline border-separator p-3"
          >
            <KitPhoto id={id} className="w-14 rounded-xl" />
            <View className="flex-1">
              <AppText variant="rowName">{KIT_ITEMS[id].name}</AppText>
              <AppText variant="metadata" color="secondary">
                {KIT_ITEMS[id].summary}
              </AppText>
            </View>
            <Icon name="chevron-right" color="secondary" />
          </Touchable>
        ))}
      </FormGroup>
    </View>
  );
}
