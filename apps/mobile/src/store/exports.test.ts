import { BOX_ID } from '../../test/factories';
import { startTestApp } from '../../test/testApp';
import { downloadCsv } from './exports';

const scope = { boxId: BOX_ID, startDate: '2026-03-01', endDate: '2026-03-31' };

test('the CSV is downloaded from an absolute URL with the session token', async () => {
  const { services } = await startTestApp();

  await downloadCsv(scope, jest.fn());

  expect(jest.mocked(services.files.downloadFile).mock.lastCall?.[0]).toMatchObject({
    url: 'https://unsaid.example/exports/suggestions.csv?boxId=box-1&startDate=2026-03-01&endDate=2026-03-31',
    headers: { Authorization: 'Bearer session-1' },
  });
});

test('a CSV download rejects with network_error while offline', async () => {
  const { setConnected } = await startTestApp();
  await setConnected(false);

  await expect(downloadCsv(scope, jest.fn())).rejects.toMatchObject({ code: 'network_error' });
});
