import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakeServices';
import { registerServices } from '../../services';
import { Composer } from './Composer';

beforeEach(() => registerServices(createFakeServices()));

function renderComposer(draft: string) {
  const onSend = jest.fn();
  render(<Composer label="Reply" draft={draft} onChangeDraft={jest.fn()} onSend={onSend} />);
  return onSend;
}

test('2,000 code points are sent without their outer whitespace', () => {
  const body = '🙂'.repeat(2_000);
  const onSend = renderComposer(` ${body}\n`);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onSend).toHaveBeenCalledWith(body);
});

test.each([
  ['only whitespace', ' \n'],
  ['2,001 characters', 'a'.repeat(2_001)],
])('a draft of %s is not sent', (_description, draft) => {
  const onSend = renderComposer(draft);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onSend).not.toHaveBeenCalled();
});

test('a draft over the limit shows its excess length', () => {
  renderComposer('a'.repeat(2_003));

  expect(screen.getByRole('alert')).toHaveTextContent('That is 3 characters too long.');
});
