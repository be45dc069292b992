import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { is24HourAtom } from '@/atoms/clockAtoms';
import { FormGroup } from '@/components/forms/FormGroup';
import { FormRow } from '@/components/forms/FormRow';
import type { Assignment } from '@/lib/permits/assignment';
import { CATEGORY_LABELS } from '@/lib/permits/category';
import { formatEventTimes } from '@/lib/permits/eventTiming';

import { DetailSection } from './DetailSection';

export function PermitSection({ assignment }: { assignment: Assignment }): ReactElement {
  const is24Hour = useAtomValue(is24HourAtom);

  const { category, eventType, agency, sourceId, date, relatedPermits } = assignment;

  return (
    <>
      <DetailSection title="Permit">
        <FormGroup>
          <FormRow label="Category" value={CATEGORY_LABELS[category]} />
          <FormRow label="Filed as" value={eventType || 'Not given'} />
          <FormRow label="Agency" value={agency || 'Not given'} />
          <FormRow label="Number" value={sourceId} />
        </FormGroup>
      </DetailSection>
      {relatedPermits.length > 0 && (
        <DetailSection title="Other permits for this event">
          <FormGroup>
            {relatedPermits.map((permit, index) => (
              // One permit id can appear twice on a date, with different times.
              <FormRow
                key={index}
                label={permit.locationLabel}
                value={formatEventTimes(permit, date, is24Hour)}
              />
            ))}
          </FormGroup>
        </DetailSection>
      )}
    </>
  );
}
