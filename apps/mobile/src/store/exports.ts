import { getSessionOptions } from '../api/clients';
import { ApiError } from '../api/errors';
import { type ExportSuggestionsCsvData, getReport } from '../api/generated';
import { client } from '../api/generated/client.gen';
import { renderReport } from '../reports/report';
import { getServices, type TemporaryFile } from '../services';
import { isOffline } from './connectivity';
import { getOptimisticData } from './optimisticData';
import { type DateRange, getTrendInterval } from './periods';
import { useSessionStore } from './session';

interface ExportScope extends DateRange {
  /** Undefined stands for all boxes. */
  boxId: string | undefined;
}

function getFileName({ startDate, endDate }: ExportScope, extension: string): string {
  return `suggestions-${startDate}-to-${endDate}.${extension}`;
}

/** Streams the CSV to a temporary file, so that its size is not limited by memory. */
export async function downloadCsv(
  scope: ExportScope,
  onProgress: (byteCount: number) => void,
): Promise<TemporaryFile> {
  const { session } = useSessionStore.getState();
  if (!session) throw new Error('downloadCsv() requires a session.');
  // The download bypasses the API client, which would classify this failure.
  if (isOffline()) throw new ApiError({ code: 'network_error', message: 'The app is offline.' });
  return getServices().files.downloadFile({
    fileName: getFileName(scope, 'csv'),
    mimeType: 'text/csv',
    url: client.buildUrl<ExportSuggestionsCsvData>({
      url: '/exports/suggestions.csv',
      query: scope,
    }),
    headers: getSessionOptions(session.sessionToken).headers,
    onProgress,
  });
}

export async function createReportPdf(
  scope: ExportScope,
  includeSuggestions: boolean,
): Promise<TemporaryFile> {
  const { data: report } = await getReport({
    query: { ...scope, interval: getTrendInterval(scope), includeSuggestions },
  });
  const { account, boxes } = getOptimisticData();
  const box = boxes.length === 1 ? boxes[0] : boxes.find(({ id }) => id === scope.boxId);
  const html = renderReport(report, {
    title: box?.question ?? 'All suggestion boxes',
    whiteLabel: account?.limits.features.includes('white_label') ?? false,
  });
  return getServices().pdfRenderer.renderPdf({ fileName: getFileName(scope, 'pdf'), html });
}
