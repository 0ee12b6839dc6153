import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { ServicesProvider } from '../ServicesContext';
import { DateTimePicker } from './DateTimePicker';

const value = new Date(2027, 0, 14, 8, 10);
const selectedValue = new Date(2027, 0, 12, 8, 10);

const selectValue = Platform.select({
  android() {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    fireEvent.press(screen.getByRole('button', { name: 'Date' }));
    open.mock.calls[0]![0].onValueChange!({} as never, selectedValue);
  },
  default() {
    const nativeEvent = { timestamp: selectedValue.getTime() };
    fireEvent(screen.getByLabelText('Date'), 'change', { nativeEvent });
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
