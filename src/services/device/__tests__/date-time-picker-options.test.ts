import { getCalendars } from 'expo-localization';

import { applyPickerSelection, createNativePickerOptions } from '../date-time-picker-options';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const LIMITS = { minimumDate: '1900-01-01', maximumDate: '2027-01-10' };
const VALUE = { date: '2026-03-08', time: '23:45' };

describe.each(['America/Los_Angeles', 'Pacific/Kiritimati', 'Europe/Amsterdam', 'Asia/Kolkata'])(
  'in %s',
  (timeZone) => {
    const formatDisplayedDate = (date) => date.toLocaleDateString('sv', { timeZone });
    beforeEach(() => jest.mocked(getCalendars).mockReturnValue([{ timeZone }]));

    it.each(['1900-01-01', '1969-12-31', '2026-03-08', '2027-01-10'])('displays and returns the date %s', (date) => {
      const { value } = createNativePickerOptions({ mode: 'date', value: { ...VALUE, date }, ...LIMITS });
      expect(formatDisplayedDate(value)).toBe(date);
      expect(applyPickerSelection({ mode: 'date', value: VALUE, ...LIMITS }, value)).toEqual({ ...VALUE, date });
    });

    it('displays the limits on their own dates', () => {
      const { minimumDate, maximumDate } = createNativePickerOptions({ mode: 'date', value: VALUE, ...LIMITS });
      expect([minimumDate, maximumDate].map(formatDisplayedDate)).toEqual(Object.values(LIMITS));
    });

    it.each(['00:00', '02:30', '23:59'])('displays and returns the time %s on a daylight saving date', (time) => {
      const { value, timeZoneName } = createNativePickerOptions({ mode: 'time', value: { ...VALUE, time }, ...LIMITS });
      expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe(`${time}:00`);
      expect(applyPickerSelection({ mode: 'time', value: VALUE, ...LIMITS }, value)).toEqual({ ...VALUE, time });
    });

    it('lowers a minimum that exceeds the maximum', () => {
      const options = createNativePickerOptions({ mode: 'date', value: VALUE, ...LIMITS, minimumDate: '2027-01-11' });
      expect(options.minimumDate).toEqual(options.maximumDate);
    });
  },
);
