import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { useAssignment } from '@/hooks/useAssignment';
import type { RootStackParamList } from '@/lib/routes';

import { AssignmentDetail } from './AssignmentDetail';
import { MissingAssignment } from './MissingAssignment';

export function DetailScreen({
  route: { params },
}: StackScreenProps<RootStackParamList, 'Detail'>): ReactElement {
  const assignment = useAssignment(params);

  if (!assignment) return <MissingAssignment date={params.date} />;
  // A notification can replace the params of an open Detail; the key resets its state.
  return <AssignmentDetail key={params.id} assignment={assignment} />;
}
