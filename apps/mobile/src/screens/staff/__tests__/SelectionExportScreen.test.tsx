import type { ExportWarning, SelectionExport, SelectionStatus } from '@duvak/api-types';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createCouple } from '../../../../dev/testing/factories/couples';
import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { API_URL, pressControl } from '../../../../dev/testing/render-app';
import { createCoupleApi, renderCoupleDetail } from '../../../../dev/testing/staff-couples';

const EXPORT_ROUTE = 'GET /couples/{coupleId}/selection/export-summary';
const LINE = 'AB_0012, CD.v2_0345';
const SUMMARY: SelectionExport = { line: LINE, photoCount: 2, warnings: [] };

async function renderExport(
  reply: SelectionExport | Response = SUMMARY,
  selectionStatus: SelectionStatus = 'submitted',
) {
  const couple = createCouple({ photoCount: 5, favouriteCount: 2, selectionStatus });
  const app = await renderCoupleDetail(createCoupleApi(couple).setReply(EXPORT_ROUTE, reply));
  await pressControl('Filenames for Lightroom');
  return { ...app, couple };
}

async function startCsvDownload() {
  const app = await renderExport();
  const { downloads } = app.services.fileTransfer;
  await pressControl('Share as CSV');
  await waitFor(() => expect(downloads).toHaveLength(1));
  return { ...app, download: downloads[0] };
}

it('offers no export before the first favourite', async () => {
  await renderCoupleDetail(createCoupleApi(createCouple({ photoCount: 5, favouriteCount: 0 })));

  expect(screen.queryByRole('button', { name: 'Filenames for Lightroom' })).toBeNull();
});

it('shows the line of a sent selection without a note or a warning', async () => {
  await renderExport();

  expect(await screen.findByText(LINE)).toBeOnTheScreen();
  expect(screen.queryByText(/can still change|to check in Lightroom/)).toBeNull();
});

it.each([
  ['open', /^Not sent yet\. The couple can still change/],
  ['reopened', /^Reopened, and not sent again yet\. The couple can still change/],
] as const)('notes that a selection with status %s can change', async (status, expectedNote) => {
  await renderExport(SUMMARY, status);

  expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
});

it.each<[Omit<ExportWarning, 'photoId'>, RegExp]>([
  [
    { reason: 'duplicate_name', filename: 'DSC_0001.jpg', otherFilename: 'DSC_0001.jpg' },
    /Another photo has the same name \(DSC_0001\.jpg\)/,
  ],
  [
    { reason: 'partial_match', filename: 'DSC_1.jpg', otherFilename: 'DSC_12.jpg' },
    /also shows DSC_12\.jpg, which isn’t a favourite/,
  ],
  [{ reason: 'filter_syntax', filename: 'first dance.jpg' }, /misreads a space/],
])('names an ambiguous file with its reason: %j', async (warning, expectedReason) => {
  await renderExport({ ...SUMMARY, warnings: [{ photoId: 'photo-1', ...warning }] });

  expect(await screen.findByText(warning.filename)).toBeOnTheScreen();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

it('offers nothing to copy when the couple has removed every favourite', async () => {
  await renderExport({ line: '', photoCount: 0, warnings: [] }, 'open');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
});

it('loads the line on a retry', async () => {
  const { api } = await renderExport(createProblemResponse(404, 'not_found'));
  await screen.findByText('This didn’t load');
  api.setReply(EXPORT_ROUTE, SUMMARY);
  await pressControl('Try again');

  expect(await screen.findByText(LINE)).toBeOnTheScreen();
});

it('copies the line', async () => {
  const { services } = await renderExport();
  await pressControl('Copy');

  expect(await screen.findByText('Filenames copied')).toBeOnTheScreen();
  expect(services.clipboard.text).toBe(LINE);
});

it('shares the line as text', async () => {
  const { services } = await renderExport();
  await pressControl('Share');

  expect(services.shareSheet.shared).toEqual([{ text: LINE }]);
});

it('shares the downloaded CSV file and keeps it for the receiving app', async () => {
  const { services, couple, download } = await startCsvDownload();
  await act(() => Promise.resolve(download?.complete()));
  await screen.findByRole('button', { name: 'Share as CSV', busy: false });

  expect(download?.url).toBe(
    `${API_URL}/couples/${couple.id}/selection/export?format=csv&language=en`,
  );
  expect(services.shareSheet.shared).toEqual([
    { uri: 'file:///temporary/Elif & Mert favourites.csv', mimeType: 'text/csv' },
  ]);
  expect(services.fileTransfer.deletedUris).toEqual([]);
});

it('reports a failed CSV download and shares nothing', async () => {
  const { services, download } = await startCsvDownload();
  await act(() => Promise.resolve(download?.fail(new Error('status=500'))));

  expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
  expect(services.shareSheet.shared).toEqual([]);
});

it('cancels the CSV download when the screen closes', async () => {
  const { download } = await startCsvDownload();
  await pressControl('Back');

  await waitFor(() => expect(download?.signal.aborted).toBe(true));
});
