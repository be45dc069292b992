import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { FormGroup } from '@/components/forms/FormGroup';
import { FormRow } from '@/components/forms/FormRow';
import { Icon } from '@/components/icons/Icon';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { AddressCandidate } from '@/lib/geo/geocode';

import type { AddressSearchState } from './useAddressSearch';

type AddressResultsProps = {
  state: AddressSearchState;
  onRetry: () => void;
  onSelect: (candidate: AddressCandidate) => void;
};

export function AddressResults({
  state,
  onRetry,
  onSelect,
}: AddressResultsProps): ReactElement | null {
  const colors = useThemeColors();
  const retryAction = { label: 'Retry', onPress: onRetry };

  switch (state.status) {
    case 'idle':
      return null;
    case 'searching':
      return (
        <FormGroup>
          <FormRow label="Searching…" labelColor="secondary" icon="map-search-outline">
            <ActivityIndicator aria-label="Searching" color={colors.secondary} />
          </FormRow>
        </FormGroup>
      );
    case 'offline':
      return (
        <Notice
          icon="cloud-off-outline"
          title="You’re offline"
          message="Connect to search, or use your current location."
          action={retryAction}
        />
      );
    case 'failed':
      return (
        <Notice
          icon="cloud-alert-outline"
          title="The search didn’t answer"
          message="Try again, or use your current location."
          action={retryAction}
        />
      );
    case 'done':
      return state.candidates.length === 0 ? (
        <Notice
          icon="map-marker-question-outline"
          title="No such address in New York City"
          message="Try a number and street, like 350 5th Ave, or a corner, like Bedford and N 7th."
        />
      ) : (
        <FormGroup title={state.candidates.length > 1 ? 'Which one?' : 'Is this it?'}>
          {state.candidates.map((candidate) => (
            <FormRow
              key={`${candidate.label}:${candidate.lat},${candidate.lon}`}
              label={candidate.label}
              icon="map-marker-outline"
              onPress={() => onSelect(candidate)}
            >
              <Icon name="chevron-right" size={20} color="secondary" />
            </FormRow>
          ))}
        </FormGroup>
      );
  }
}
