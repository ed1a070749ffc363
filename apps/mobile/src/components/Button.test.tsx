import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test('a press calls onPress without the event', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

  expect(onPress).toHaveBeenCalledWith();
});

test('a busy button ignores a press', () => {
  const onPress = jest.fn();
  render(<Button label="Save" busy onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
