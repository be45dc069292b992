import type { ReactElement } from 'react';

import { FormRow } from '@/components/forms/FormRow';
import { SwitchRow, type SwitchRowProps } from '@/components/forms/SwitchRow';
import { Icon } from '@/components/icons/Icon';
import { useRuntime } from '@/hooks/useRuntime';

import type { NotificationAccess } from './useNotificationAccess';

type NotificationSwitchRowProps = SwitchRowProps & { access: NotificationAccess };

/** A switch that asks for the notification permission, or leads to the system settings. */
export function NotificationSwitchRow({
  access,
  onChange,
  ...rowProps
}: NotificationSwitchRowProps): ReactElement {
  const { scheduler } = useRuntime().services;

  function handleChange(isOn: boolean): void {
    onChange(isOn);
    if (access.permission === 'undetermined') void access.requestPermission();
  }

  if (access.permission !== 'denied') return <SwitchRow {...rowProps} onChange={handleChange} />;
  return (
    <FormRow
      label={rowProps.label}
      icon={rowProps.icon}
      value="Enable in system settings"
      onPress={scheduler.openPermissionSettings}
    >
      <Icon name="open-in-new" size={18} color="accent" />
    </FormRow>
  );
}
