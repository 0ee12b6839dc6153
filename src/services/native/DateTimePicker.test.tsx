import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { ServicesProvider } from '../ServicesContext';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const value = new Date(2027, 0, 14, 8, 10);
const selectedValue = new Date(2027, 0, 12, 8, 10);

const selectValue = Platform.select({
  android() {
    const open = jest.mocked(DateTimePickerAndroid.open);
    fireEvent.press(screen.getByRole('button', { name: 'Date' }));
    open.mock.calls[0]![0].onValueChange!({} as never, selectedValue);
  },
  default() {
    fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, selectedValue);
  },
});

test('reports the date that the system picker selects', () => {
  const onChange = jest.fn();
  render(
    <ServicesProvider services={createFakeServices()}>
      <DateTimePicker mode="date" label="Date" value={value} onChange={onChange} />
    </ServicesProvider>,
  );

  selectValue();

  expect(onChange.mock.calls).toEqual([[selectedValue]]);
});
