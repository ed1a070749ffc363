import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

const renderError = new Error('The render failed.');

function renderFailingChild() {
  const onError = jest.fn();
  const Child = jest.fn().mockImplementation(() => {
    throw renderError;
  });
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { Child, onError };
}

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation();

test('a render error is passed to onError', () => {
  const { onError } = renderFailingChild();

  expect(onError).toHaveBeenCalledWith(renderError);
});

test('Retry renders the children again', () => {
  const { Child } = renderFailingChild();
  Child.mockReturnValue(<Text>Inbox</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Inbox')).toBeOnTheScreen();
});
