import { buildAccount } from '../../test/factories';
import { startTestApp } from '../../test/testApp';
import { ServerBilling } from './billing';

test('purchase opens a mail to support that names the plan and the account', async () => {
  const account = buildAccount({
    plan: 'free',
    email: 'ada+hr@northwind.example',
    supportEmail: 'support@unsaid.example',
  });
  const { services } = await startTestApp({ account });

  const result = await new ServerBilling().purchase('pro');

  const mailUrl = new URL(jest.mocked(services.links.openUrl).mock.lastCall![0]);
  expect(result).toBe('requested');
  expect(mailUrl.pathname).toBe('support@unsaid.example');
  expect(mailUrl.searchParams.get('subject')).toContain('from free to pro');
  expect(mailUrl.searchParams.get('body')).toContain('ada+hr@northwind.example');
});

test('purchase rejects when no mail app is installed', async () => {
  const { services } = await startTestApp();
  jest.mocked(services.links.openUrl).mockRejectedValue(new Error('Unable to open URL'));

  await expect(new ServerBilling().purchase('pro')).rejects.toThrow('Unable to open URL');
});

test('restore notifies listeners of the plan on the server', async () => {
  await startTestApp({ account: buildAccount({ plan: 'enterprise' }) });
  const billing = new ServerBilling();
  const listener = jest.fn();
  billing.onChange(listener);

  await expect(billing.restore()).resolves.toBe('enterprise');
  expect(listener).toHaveBeenCalledWith('enterprise');
});
