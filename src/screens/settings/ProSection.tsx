import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { filtersAtom } from '@/atoms/filterAtoms';
import { settingsAtom, updateSettingsAtom } from '@/atoms/settingsAtoms';
import { LinkButton } from '@/components/buttons/LinkButton';
import { ExpandableRows } from '@/components/forms/ExpandableRows';
import { FormGroup } from '@/components/forms/FormGroup';
import { FormRow } from '@/components/forms/FormRow';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { IconText } from '@/components/text/IconText';
import { ALERT_LEAD_MINUTES } from '@/lib/settings/settings';
import { formatDuration } from '@/lib/time/formatTime';

import { NotificationSwitchRow } from './NotificationSwitchRow';
import { PRO_ROWS } from './proRows';
import { RadiusRow } from './RadiusRow';
import type { NotificationAccess } from './useNotificationAccess';

const LEAD_OPTIONS = ALERT_LEAD_MINUTES.map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes),
  accessibilityLabel: `${formatDuration(minutes)} before`,
}));

type ProSectionProps = { access: NotificationAccess; onSetHomePoint: () => void };

export function ProSection({ access, onSetHomePoint }: ProSectionProps): ReactElement {
  const settings = useAtomValue(settingsAtom);
  const filters = useAtomValue(filtersAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);

  const isHighAlertOn = access.permission === 'granted' && settings.isHighAlertOn;

  function handleSavedFiltersChange(isSavingFilters: boolean): void {
    updateSettings({ isSavingFilters, savedFilters: isSavingFilters ? filters : null });
  }

  return (
    <FormGroup
      title="Sidelight Pro"
      footer="Alerts cover shoots that score 85 or more. Saved filters are back each time you open the app."
    >
      <NotificationSwitchRow
        {...PRO_ROWS.highAlerts}
        access={access}
        isOn={isHighAlertOn}
        onChange={(isOn) => updateSettings({ isHighAlertOn: isOn })}
      />
      <ExpandableRows isOpen={isHighAlertOn}>
        <FormRow
          label="Lead time"
          icon="timer-outline"
          value={`${formatDuration(settings.alertLeadMinutes)} before`}
        />
        <View className="px-4 pb-3">
          <SegmentedControl
            accessibilityLabel="Lead time"
            options={LEAD_OPTIONS}
            selectedValue={settings.alertLeadMinutes}
            onChange={(alertLeadMinutes) => updateSettings({ alertLeadMinutes })}
          />
        </View>
      </ExpandableRows>
      <RadiusRow
        radiusKm={settings.alertRadiusKm}
        onChange={(alertRadiusKm) => updateSettings({ alertRadiusKm })}
      />
      <ExpandableRows isOpen={settings.homePoint === null}>
        <View className="items-start px-4">
          <IconText icon="alert-circle-outline" color="danger">
            Without a home point the radius is off, so alerts cover the whole city.
          </IconText>
          <LinkButton label="Set home point" icon="home-outline" onPress={onSetHomePoint} />
        </View>
      </ExpandableRows>
      <SwitchRow
        {...PRO_ROWS.savedFilters}
        isOn={settings.isSavingFilters}
        onChange={handleSavedFiltersChange}
      />
    </FormGroup>
  );
}
