import { screen } from '@testing-library/react-native';

import { createPage } from '../../../../dev/testing/fake-api';
import { FakeGallery } from '../../../../dev/testing/fake-gallery';
import { pressControl, renderApp } from '../../../../dev/testing/render-app';

const FAVOURITE_IDS = [2, 3, 4, 5, 6, 7].map((number) => `photo-${number}`);

function createSubmittedGallery() {
  return new FakeGallery(8, { status: 'submitted', favouritePhotoIds: FAVOURITE_IDS });
}

async function openCouple(gallery: FakeGallery) {
  const api = gallery.api.setReply('GET /couples', () => createPage([gallery.getCouple()]));
  await renderApp({ role: 'staff', api });
  await pressControl(/Elif & Mert/);
}

it('opens the favourites from a card that counts those it has no room for', async () => {
  await openCouple(createSubmittedGallery());
  expect(await screen.findByText('+2')).toBeOnTheScreen();

  await pressControl('View 6 favourites');

  expect(await screen.findAllByLabelText(/^DSC_/)).toHaveLength(6);
});

it('shows staff the filename in the viewer, and no heart button', async () => {
  await openCouple(createSubmittedGallery());
  await pressControl('View 6 favourites');

  await pressControl('DSC_0003.jpg');

  expect(await screen.findByText('DSC_0003.jpg')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { includeHiddenElements: true })).toBeNull();
});

it('reopens a submitted selection after confirmation', async () => {
  await openCouple(createSubmittedGallery());

  await pressControl('Reopen');
  await pressControl('Reopen selection');

  expect(await screen.findByText('6 / 80 reopened')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reopen')).toBeNull();
});
