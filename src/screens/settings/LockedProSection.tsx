import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { settingsAtom } from '@/atoms/settingsAtoms';
import { FormGroup } from '@/components/forms/FormGroup';
import { FormRow } from '@/components/forms/FormRow';
import { Icon } from '@/components/icons/Icon';

import { PRO_ROWS } from './proRows';
import { UpgradeBanner } from './UpgradeBanner';

export function LockedProSection(): ReactElement {
  const navigation = useNavigation();
  const { alertRadiusKm } = useAtomValue(settingsAtom);

  const rows = [
    PRO_ROWS.highAlerts,
    { ...PRO_ROWS.radius, value: `${alertRadiusKm} km` },
    PRO_ROWS.savedFilters,
  ];

  function handleUpgrade(): void {
    navigation.navigate('Paywall');
  }

  return (
    <FormGroup title="Sidelight Pro">
      <UpgradeBanner onPress={handleUpgrade} />
      {rows.map((row) => (
        <FormRow
          key={row.label}
          {...row}
          accessibilityHint="Locked. Opens Sidelight Pro."
          onPress={handleUpgrade}
        >
          <Icon name="lock-outline" size={18} color="secondary" />
        </FormRow>
      ))}
    </FormGroup>
  );
}
