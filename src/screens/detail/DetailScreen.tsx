import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';

import { useAssignment } from '@/hooks/useAssignment';
import type { AssignmentRouteParams, RootStackParamList } from '@/lib/routes';

import { AssignmentDetail } from './AssignmentDetail';
import { MissingAssignment } from './MissingAssignment';

function ResolvedDetail({ params }: { params: AssignmentRouteParams }): ReactElement {
  const currentAssignment = useAssignment(params);
  // Unstarring an assignment that only the plan holds must not blank the open screen.
  const [initialAssignment] = useState(currentAssignment);

  const assignment = currentAssignment ?? initialAssignment;
  if (!assignment) return <MissingAssignment date={params.date} />;
  return <AssignmentDetail assignment={assignment} />;
}

export function DetailScreen({
  route: { params },
}: StackScreenProps<RootStackParamList, 'Detail'>): ReactElement {
  // A notification can replace the params of an open Detail; the key resets its state.
  return <ResolvedDetail key={params.id} params={params} />;
}
