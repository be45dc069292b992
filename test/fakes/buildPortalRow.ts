type RowOptions = { date?: string; start?: string; end?: string; endDate?: string };

/** A full-closure parade from 12:00 to 15:00 in the portal's shape, with `fields` applied. */
export function buildPortalRow({
  date = '2027-06-13',
  start = '12:00',
  end = '15:00',
  endDate = date,
  ...fields
}: RowOptions & Record<string, unknown> = {}): Record<string, unknown> {
  return {
    event_id: '1',
    event_name: 'Harbor Day Parade',
    start_date_time: `${date}T${start}:00.000`,
    end_date_time: `${endDate}T${end}:00.000`,
    event_agency: 'Police Department',
    event_type: 'Parade',
    event_borough: 'Manhattan',
    event_location: '5 AVENUE between EAST   44 STREET and EAST   79 STREET',
    street_closure_type: 'Full Street Closure',
    ...fields,
  };
}
