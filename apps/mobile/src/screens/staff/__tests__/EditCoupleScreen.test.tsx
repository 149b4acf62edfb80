import { screen } from '@testing-library/react-native';

import { createCouple } from '../../../../dev/testing/factories/couples';
import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { enterText, pressControl } from '../../../../dev/testing/render-app';
import { createCoupleApi, renderCoupleDetail } from '../../../../dev/testing/staff-couples';

const UPDATE_ROUTE = 'PUT /couples/{coupleId}';

async function renderEditor(reply: object) {
  const app = await renderCoupleDetail(createCoupleApi().setReply(UPDATE_ROUTE, reply));
  await pressControl('Edit couple');
  return app;
}

it('saves a changed field together with the unchanged ones', async () => {
  const partnerNames = ['Elif Su', 'Mert'];
  const { api } = await renderEditor(createCouple({ partnerNames }));
  await enterText('First partner’s name', ' Elif Su ');
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Elif Su & Mert' })).toBeOnTheScreen();
  expect(api.listRequests(UPDATE_ROUTE)[0]?.body).toEqual({
    partnerNames,
    phone: '+905321234567',
    weddingDate: '2027-06-12',
    favouriteLimit: 80,
  });
});

it('explains a refused limit and keeps the input', async () => {
  await renderEditor(
    createProblemResponse(409, 'favourite_limit_below_count', { field: 'favouriteLimit' }),
  );
  await enterText('Favourite limit', '2');
  await pressControl('Save');

  expect(await screen.findByText(/already has more favourites/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Favourite limit')).toHaveDisplayValue('2');
});
