import { startTestApp } from '../../test/testApp';
import { updatePreferences } from './preferences';
import { signOut } from './session';

beforeEach(() => updatePreferences({ crashReportsEnabled: true }));

test('crash reporting is enabled only while signed in', async () => {
  const { services } = await startTestApp();

  await signOut();

  const { calls } = jest.mocked(services.crashReporter.setEnabled).mock;
  expect(calls).toEqual([[false], [true], [false]]);
});

test('signing in does not override an opt-out', async () => {
  updatePreferences({ crashReportsEnabled: false });

  const { services } = await startTestApp();

  expect(services.crashReporter.setEnabled).not.toHaveBeenCalledWith(true);
});

test('an opt-out disables crash reporting at once', async () => {
  const { services } = await startTestApp();

  updatePreferences({ crashReportsEnabled: false });

  expect(services.crashReporter.setEnabled).toHaveBeenLastCalledWith(false);
});
