import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeGallery } from '../../../../dev/testing/fake-gallery';
import { findHeart, renderGallery } from '../../../../dev/testing/render-gallery';

const mockRenderImage = jest.fn<null, []>(() => null);
const mockRenderHeart = jest.fn<null, []>(() => null);
jest.mock('expo-image', () => ({ Image: () => mockRenderImage() }));
jest.mock('lucide-react-native/icons/heart', () => () => mockRenderHeart());

async function renderLargeGallery() {
  const gallery = new FakeGallery(3000);
  await renderGallery(gallery);
  await findHeart(1);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  return gallery;
}

it('mounts fewer than 80 tiles of 3,000 photos', async () => {
  await renderLargeGallery();

  expect(screen.getAllByLabelText(/^Photo \d/).length).toBeLessThan(80);
});

it('re-renders only the tapped heart and the counter, also when the server answers', async () => {
  const gallery = await renderLargeGallery();
  const heart = await findHeart(2);
  // The reply then carries a visible change: a favourite of the partner, far down the list.
  gallery.changeSelection({ favouritePhotoIds: ['photo-2999'] });
  mockRenderImage.mockClear();
  mockRenderHeart.mockClear();

  fireEvent.press(heart);
  await screen.findByText('2 / 80');

  expect(mockRenderImage).not.toHaveBeenCalled();
  // The tile once, and the counter for the tap and for the reply.
  expect(mockRenderHeart).toHaveBeenCalledTimes(3);
});
