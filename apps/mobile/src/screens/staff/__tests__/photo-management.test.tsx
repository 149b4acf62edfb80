import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage, createProblemResponse } from '../../../../dev/testing/fake-api';
import { FakeSceneGallery } from '../../../../dev/testing/fake-scene-gallery';
import { listImagePaths } from '../../../../dev/testing/list-image-paths';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/render-app';

const MOVE_ROUTE = 'POST /couples/{coupleId}/photos/move';
const DELETE_ROUTE = 'POST /couples/{coupleId}/photos/delete';
const RETOUCHED_FILE = { uri: 'file:///picked/retouched.jpg', filename: 'retouched.jpg' };

async function openPhotos(gallery = new FakeSceneGallery({ Portraits: 2, Ceremony: 3 })) {
  const api = gallery.api.setReply('GET /couples', () => createPage([gallery.getCouple()]));
  const app = await renderApp({ role: 'staff', api });
  await pressControl(/Elif & Mert/);
  await pressControl(/^Photos/);
  await screen.findByLabelText('DSC_0001.jpg');
  return { ...app, gallery };
}

function longPressPhoto(filename: string) {
  fireEvent(screen.getByLabelText(filename), 'longPress');
}

describe('the selection mode', () => {
  it('moves a whole scene to a new scene', async () => {
    const { api } = await openPhotos();
    await pressControl('Select');
    await pressControl('Select all');

    await pressControl('Move to scene');
    await enterText('New scene', ' First dance ');
    await pressControl('Use new scene');

    expect(await screen.findByText('3 photos moved to First dance')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'First dance' })).toBeOnTheScreen();
    expect(api.listRequests(MOVE_ROUTE).map(({ body }) => body)).toEqual([
      { photoIds: ['photo-3', 'photo-4', 'photo-5'], scene: 'First dance' },
    ]);
  });

  it.each([
    ['2 photos', 'Portraits'],
    ['No scene', undefined],
  ])('moves a photo to the option %s', async (option, expectedScene) => {
    const { gallery } = await openPhotos();
    longPressPhoto('DSC_0003.jpg');

    await pressControl('Move to scene');
    await pressControl(option, 'radio');

    await screen.findByText(/^1 photo moved/);
    expect(gallery.photos[2]?.scene).toBe(expectedScene);
  });

  it('selects all photos of a gallery without scenes', async () => {
    await openPhotos(new FakeSceneGallery({ '': 3 }));
    await pressControl('Select');

    await pressControl('Select all');

    expect(await screen.findByText('3 selected')).toBeOnTheScreen();
  });

  it('offers no move once the connection is lost', async () => {
    const { services } = await openPhotos();
    longPressPhoto('DSC_0001.jpg');
    await pressControl('Move to scene');
    await screen.findByRole('radio', { name: 'No scene' });

    act(() => services.connectivity.setHasNetwork(false));

    expect(await screen.findByRole('button', { name: 'Use new scene' })).toBeDisabled();
    expect(screen.queryByRole('radio', { name: 'No scene' })).toBeNull();
  });

  it('deletes the picked photos after confirmation', async () => {
    await openPhotos();
    longPressPhoto('DSC_0001.jpg');
    await pressControl('DSC_0004.jpg', 'checkbox');

    await pressControl('Delete');
    await pressControl('Delete photos');

    expect(await screen.findByText('2 photos deleted')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^DSC_/)).toHaveLength(3);
  });

  it('names the files and the cause of a refused deletion, and keeps the photos picked', async () => {
    const { api } = await openPhotos();
    const filenames = ['DSC_0001.jpg'];
    api.setReply(DELETE_ROUTE, createProblemResponse(409, 'photo_in_selection', { filenames }));
    longPressPhoto('DSC_0001.jpg');

    await pressControl('Delete');
    await pressControl('Delete photo');

    expect(await screen.findByText(/Reopen the selection first\.\sDSC_0001/)).toBeOnTheScreen();
    await pressControl('Cancel');
    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });

  it('ends on Back, which stays on the photos', async () => {
    await openPhotos();
    longPressPhoto('DSC_0001.jpg');

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
  });
});

describe('renaming a scene', () => {
  async function typeNewName(newName: string) {
    await openPhotos();
    await pressControl('Rename Ceremony');
    await enterText('Scene name', newName);
    await waitFor(() => expect(screen.getByLabelText(/^(Rename|Merge scenes)$/)).toBeEnabled());
  }

  it('changes its header', async () => {
    await typeNewName('Nikâh');

    await pressControl('Rename');

    expect(await screen.findByText('Scene renamed')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Nikâh' })).toBeOnTheScreen();
  });

  it('announces a merge with a scene whose name differs only in case', async () => {
    await typeNewName('portraits');
    expect(screen.getByText(/“Portraits” already exists/)).toBeOnTheScreen();

    await pressControl('Merge scenes');

    expect(await screen.findByText('Merged into Portraits')).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await typeNewName(' ');

    await pressControl('Rename');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });
});

describe('replacing a photo', () => {
  async function startReplacement() {
    const { gallery, services } = await openPhotos();
    services.imagePicker.images = [RETOUCHED_FILE];
    await pressControl('DSC_0002.jpg');
    await pressControl('Photo actions');
    await pressControl('Replace with retouched version');
    const progressBar = await screen.findByLabelText('Uploading retouched.jpg');
    const [upload] = services.fileTransfer.uploads;
    if (!upload) throw new Error('no upload has started');
    return { gallery, services, upload, progressBar };
  }

  it('sends the file unresized with progress, and shows the new image', async () => {
    const { gallery, services, upload, progressBar } = await startReplacement();
    act(() => upload.onProgress(0.4));
    expect(progressBar).toHaveAccessibilityValue({ now: 40 });

    upload.respond({ status: 200, body: JSON.stringify(gallery.replacePhoto('photo-2')) });

    expect(await screen.findByText('DSC_0002.jpg replaced')).toBeOnTheScreen();
    expect(upload.url).toMatch(/\/photos\/photo-2\/replace$/);
    expect(services.imageResizer.resized).toEqual([]);
    expect(listImagePaths()).toContain('/photos/photo-2/renditions/preview?v=2');
  });

  it('names the file and the cause of a failure', async () => {
    const { upload } = await startReplacement();

    upload.respond({ status: 422, body: JSON.stringify({ code: 'image_corrupt' }) });

    expect(
      await screen.findByText('retouched.jpg wasn’t uploaded. The file is damaged or incomplete.'),
    ).toBeOnTheScreen();
  });

  it('can be cancelled without an error', async () => {
    const { upload } = await startReplacement();

    await pressControl('Cancel');

    await screen.findByLabelText('Replace with retouched version');
    expect(upload.signal.aborted).toBe(true);
    expect(screen.queryByText(/wasn’t uploaded/)).toBeNull();
  });
});
