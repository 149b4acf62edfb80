import { act, fireEvent, screen } from '@testing-library/react-native';

import { failNetwork } from '../../../../dev/testing/fake-api';
import { FakeGallery } from '../../../../dev/testing/fake-gallery';
import { pressControl } from '../../../../dev/testing/render-app';
import { findHeart, renderGallery } from '../../../../dev/testing/render-gallery';

async function openReview(favouritePhotoIds = ['photo-2', 'photo-4']) {
  const gallery = new FakeGallery(5, { favouritePhotoIds });
  await renderGallery(gallery);
  await pressControl('Send selection');
  await screen.findByText(/Take a last look/);
  return gallery;
}

async function confirmSubmission() {
  await pressControl('Send to studio');
  await pressControl('Send and lock');
}

it('submits after confirmation and acknowledges it', async () => {
  const gallery = await openReview();

  await confirmSubmission();

  expect(await screen.findByText(/The studio has your 2 favourites/)).toBeOnTheScreen();
  expect(gallery.selection.status).toBe('submitted');
});

it('keeps a removed photo on the screen, so that the removal can be undone', async () => {
  await openReview();

  fireEvent.press(await findHeart(1));

  expect(await screen.findByText('1 / 80')).toBeOnTheScreen();
  expect(await findHeart(1)).not.toBeChecked();
  expect(await findHeart(2)).toBeChecked();
});

it('says why nothing can be sent once the last favourite is removed', async () => {
  await openReview(['photo-2']);

  fireEvent.press(await findHeart(1));

  expect(await screen.findByText('Choose at least one favourite first.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send to studio')).toBeDisabled();
});

it('syncs a pending tap before it submits', async () => {
  const gallery = await openReview();
  const tapReply = gallery.delayTapReplies();
  fireEvent.press(await findHeart(1));
  await confirmSubmission();

  tapReply.resolve();

  await screen.findByText(/The studio has your 1 favourite /);
  expect(gallery.selection).toMatchObject({ status: 'submitted', favouritePhotoIds: ['photo-4'] });
});

it('shows the review again, with the change, if the partner changed the selection', async () => {
  const gallery = await openReview();
  await pressControl('Send to studio');

  gallery.changeSelection({ favouritePhotoIds: ['photo-2', 'photo-4', 'photo-5'] });
  await pressControl('Send and lock');

  expect(await screen.findByText(/The selection has changed/)).toBeOnTheScreen();
  expect(await findHeart(3)).toBeChecked();
  expect(gallery.selection.status).toBe('open');
});

it('does not submit a change of the partner that arrived with the answer to a pending tap', async () => {
  const gallery = await openReview();
  const tapReply = gallery.delayTapReplies();
  fireEvent.press(await findHeart(1));
  await confirmSubmission();

  gallery.changeSelection({ favouritePhotoIds: ['photo-2', 'photo-4', 'photo-5'] });
  tapReply.resolve();

  expect(await screen.findByText(/The selection has changed/)).toBeOnTheScreen();
  expect(gallery.selection.status).toBe('open');
});

it('keeps the review and names the cause if the submission fails', async () => {
  const { api } = await openReview();
  api.setReply('POST /couples/{coupleId}/selection/submit', failNetwork);

  await confirmSubmission();

  expect(await screen.findByText(/can’t reach the studio/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Send to studio')).toBeEnabled();
});

it('disables the confirmation while offline', async () => {
  const { services } = await renderGallery(new FakeGallery(5, { favouritePhotoIds: ['photo-2'] }));
  await pressControl('Send selection');
  await pressControl('Send to studio');

  act(() => services.connectivity.setHasNetwork(false));

  expect(await screen.findByRole('button', { name: /Send and lock/ })).toBeDisabled();
});
