import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes';
import { createPhoto } from '../../../../dev/testing/factories/photos';
import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { FakeGallery } from '../../../../dev/testing/fake-gallery';
import { API_URL, pressControl } from '../../../../dev/testing/render-app';
import { renderGallery } from '../../../../dev/testing/render-gallery';

const LOCAL_URI = 'file:///temporary/CD.v2_0345.jpg';

async function openViewer() {
  const gallery = new FakeGallery(2);
  gallery.photos[0] = createPhoto(1, { filename: 'CD.v2_0345.HEIC' });
  const app = await renderGallery(gallery);
  await pressControl('Photo 1');
  return app;
}

async function startDownload(actionName: string, { fileTransfer }: FakeServices) {
  await pressControl(actionName);
  return waitFor(() => {
    const [download] = fileTransfer.downloads;
    if (!download) throw new Error(`no download started: actionName=${actionName}`);
    return download;
  });
}

describe('Save', () => {
  it('downloads the full-size photo with the token, and shows progress', async () => {
    const { services } = await openViewer();

    const download = await startDownload('Save', services);
    act(() => download.onProgress(0.4));

    expect(download).toMatchObject({
      url: `${API_URL}/photos/photo-1/renditions/full?v=1`,
      headers: { Authorization: 'Bearer couple-token' },
    });
    expect(await screen.findByText('40%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('gives the library a local .jpg, removes it and acknowledges', async () => {
    const { services } = await openViewer();

    (await startDownload('Save', services)).complete();

    expect(await screen.findByText('Saved to your phone’s gallery')).toBeOnTheScreen();
    expect(services.photoLibrary.savedUris).toEqual([LOCAL_URI]);
    expect(services.fileTransfer.deletedUris).toEqual([LOCAL_URI]);
  });

  it('finishes after the couple has moved to another photo', async () => {
    const { services } = await openViewer();
    const download = await startDownload('Save', services);

    await pressControl('Show photo 2');
    download.complete();

    expect(await screen.findByText('Saved to your phone’s gallery')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeEnabled();
  });

  it('saves nothing and asks for sign-in when the media URL returns 401', async () => {
    const { api, services } = await openViewer();
    const download = await startDownload('Save', services);

    api.setReply('GET /couples/{coupleId}', createProblemResponse(401, 'unauthenticated'));
    download.fail(new Error('status=401'));

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    expect(services.photoLibrary.savedUris).toEqual([]);
  });

  it('says so, and removes the file, when the library fails', async () => {
    const { services } = await openViewer();
    services.photoLibrary.isFailing = true;

    (await startDownload('Save', services)).complete();

    expect(await screen.findByText(/The photo wasn’t saved/)).toBeOnTheScreen();
    expect(services.fileTransfer.deletedUris).toEqual([LOCAL_URI]);
  });

  it('explains a refused permission and downloads nothing', async () => {
    const { services } = await openViewer();
    services.photoLibrary.isPermissionGranted = false;

    await pressControl('Save');

    expect(await screen.findByText('Allow Duvak to add photos')).toBeOnTheScreen();
    expect(services.fileTransfer.downloads).toEqual([]);
  });
});

describe('Share', () => {
  it('shares a local JPEG, and shows no message when the sheet is dismissed', async () => {
    const { services } = await openViewer();

    (await startDownload('Share', services)).complete();

    await waitFor(() =>
      expect(services.shareSheet.shared).toEqual([{ uri: LOCAL_URI, mimeType: 'image/jpeg' }]),
    );
    await waitFor(() => expect(screen.getByLabelText('Share')).toBeEnabled());
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says so when the download fails', async () => {
    const { services } = await openViewer();

    (await startDownload('Share', services)).fail(new Error('connection lost'));

    expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  it('cancels the download when the couple moves to another photo', async () => {
    const { services } = await openViewer();
    const download = await startDownload('Share', services);

    await pressControl('Show photo 2');

    expect(download.signal.aborted).toBe(true);
  });
});

it('disables Save and Share offline, and says why', async () => {
  const { services } = await openViewer();

  act(() => services.connectivity.setHasNetwork(false));

  expect(await screen.findByLabelText('Save')).toBeDisabled();
  expect(screen.getByLabelText('Share')).toBeDisabled();
  expect(screen.getByText(/You can still choose favourites/)).toBeOnTheScreen();
});
