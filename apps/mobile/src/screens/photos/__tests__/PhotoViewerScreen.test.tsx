import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPhoto } from '../../../../dev/testing/factories/photos';
import { FakeGallery } from '../../../../dev/testing/fake-gallery';
import { pressControl } from '../../../../dev/testing/render-app';
import { renderGallery } from '../../../../dev/testing/render-gallery';

async function openViewer(gallery: FakeGallery, photoNumber: number) {
  await renderGallery(gallery);
  await pressControl(`Photo ${photoNumber}`);
}

async function sendAccessibilityAction(actionName: 'increment' | 'decrement') {
  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

it('opens on the tapped photo, with its position, scene and time', async () => {
  const gallery = new FakeGallery(1284);
  const capturedAt = new Date(2027, 5, 12, 18, 42).toISOString();
  gallery.photos[1] = createPhoto(2, { scene: 'Portraits', capturedAt });

  await openViewer(gallery, 2);

  expect(await screen.findByText('2 of 1,284')).toBeOnTheScreen();
  expect(screen.getByText('Portraits · 18:42')).toBeOnTheScreen();
});

it('gives screen readers next and previous, and stops at the last photo', async () => {
  await openViewer(new FakeGallery(3), 2);

  await sendAccessibilityAction('increment');
  await sendAccessibilityAction('increment');
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();

  await sendAccessibilityAction('decrement');
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

it('marks the photo chosen in the filmstrip as a favourite', async () => {
  const gallery = new FakeGallery(5);
  await openViewer(gallery, 1);

  await pressControl('Show photo 4');
  await pressControl('Favourite, 0 / 80', 'checkbox');

  expect(await screen.findByLabelText('Favourite, 1 / 80')).toBeChecked();
  await waitFor(() => expect(gallery.selection.favouritePhotoIds).toEqual(['photo-4']));
});

it('stays on a photo whose heart is removed in the Favourites filter', async () => {
  await renderGallery(new FakeGallery(5, { favouritePhotoIds: ['photo-2', 'photo-4', 'photo-5'] }));
  await pressControl('Favourites', 'radio');
  await pressControl('Photo 1');
  await sendAccessibilityAction('increment');

  await pressControl('Favourite, 3 / 80', 'checkbox');

  expect(await screen.findByLabelText('Favourite, 2 / 80')).not.toBeChecked();
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

it('disables the heart after submission', async () => {
  await openViewer(new FakeGallery(3, { status: 'submitted', favouritePhotoIds: ['photo-1'] }), 2);

  expect(await screen.findByLabelText('Favourite, 1 / 80 sent')).toBeDisabled();
});
