import { screen } from '@testing-library/react-native';

import { createCouple } from '../../../../dev/testing/factories/couples';
import {
  createPhoto,
  createPhotos,
  createSelection,
} from '../../../../dev/testing/factories/photos';
import { createPage } from '../../../../dev/testing/fake-api';
import { pressControl } from '../../../../dev/testing/render-app';
import { createCoupleApi, renderCoupleDetail } from '../../../../dev/testing/staff-couples';

const COVER_ROUTE = 'PUT /couples/{coupleId}/cover';

async function renderCoverPicker() {
  const couple = createCouple({ photoCount: 3, coverPhoto: createPhoto(1) });
  const app = await renderCoupleDetail(
    createCoupleApi(couple)
      .setReply('GET /couples/{coupleId}/photos', createPage(createPhotos(3)))
      .setReply(
        'GET /couples/{coupleId}/selection',
        createSelection({ favouritePhotoIds: ['photo-3'] }),
      )
      .setReply(COVER_ROUTE, couple),
  );
  await pressControl('Cover photo');
  return app;
}

it('starts with the current cover and nothing to save', async () => {
  await renderCoverPicker();

  expect(await screen.findByRole('radio', { name: 'Photo 1' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Use as cover' })).toBeDisabled();
});

it('saves the photo that was tapped last', async () => {
  const { api } = await renderCoverPicker();
  await pressControl('Photo 3', 'radio');
  await pressControl('Photo 2', 'radio');
  await pressControl('Use as cover');

  await screen.findByText('Cover photo changed');
  expect(api.listRequests(COVER_ROUTE)).toMatchObject([{ body: { photoId: 'photo-2' } }]);
});

it('picks among the favourites', async () => {
  const { api } = await renderCoverPicker();
  await pressControl('Favourites', 'radio');
  await pressControl('Photo 1', 'radio');
  await pressControl('Use as cover');

  await screen.findByText('Cover photo changed');
  expect(api.listRequests(COVER_ROUTE)).toMatchObject([{ body: { photoId: 'photo-3' } }]);
});

it('is not offered before the couple has photos', async () => {
  await renderCoupleDetail();

  expect(screen.queryByRole('button', { name: 'Cover photo' })).toBeNull();
});
