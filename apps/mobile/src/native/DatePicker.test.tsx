import { render } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { DatePicker } from './DatePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

const VALUE = new Date('2030-01-31T17:00:00Z');

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DatePicker visible mode="datetime" value={VALUE} {...callbacks} />);
  return { callbacks, modalProps: jest.mocked(DateTimePickerModal).mock.lastCall?.[0] };
}

test('opens the modal at value', () => {
  const { modalProps } = renderPicker();

  expect(modalProps).toMatchObject({ isVisible: true, mode: 'datetime', date: VALUE });
});

test('calls only onCancel when the user cancels', () => {
  const { callbacks, modalProps } = renderPicker();

  modalProps?.onCancel();

  expect(callbacks.onCancel).toHaveBeenCalledTimes(1);
  expect(callbacks.onConfirm).not.toHaveBeenCalled();
});
