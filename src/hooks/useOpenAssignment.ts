import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { AssignmentRouteParams } from '@/lib/routes';

export function useOpenAssignment(): (assignment: AssignmentRouteParams) => void {
  const navigation = useNavigation();
  return useCallback(({ id, date }) => navigation.navigate('Detail', { id, date }), [navigation]);
}
