import { screen } from '@testing-library/react-native';

import { renderMoreEntry } from '../../../../dev/testing/couple-journey';
import { createAddress } from '../../../../dev/testing/factories/shop';
import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { FakeShop } from '../../../../dev/testing/fake-shop';
import { enterText, pressControl } from '../../../../dev/testing/render-app';

const UPDATE_ADDRESS = 'PUT /addresses/{addressId}';

async function renderAddresses(addresses = [createAddress()]) {
  const shop = new FakeShop({ addresses });
  await renderMoreEntry('Addresses', shop.api);
  return shop;
}

it('saves an edited address and shows it in the list', async () => {
  const shop = await renderAddresses();
  await pressControl(/^Edit address/);
  shop.addresses = [createAddress({ postalCode: '06680' })];
  shop.api.setReply(UPDATE_ADDRESS, () => shop.addresses[0]);

  await enterText('Postal code', ' 06 680');
  await pressControl('Save address');

  expect(await screen.findByText(/06680 Kadıköy/)).toBeOnTheScreen();
  expect(shop.api.listRequests(UPDATE_ADDRESS)).toMatchObject([
    { body: { recipient: 'Elif Kaya', phone: '+905321234567', postalCode: '06680' } },
  ]);
});

it.each([
  ['Postal code', '3471', 'Enter the 5 digits of the postal code.'],
  ['Recipient’s phone', '0532 123', 'This isn’t a valid phone number. Check the digits.'],
  ['District', ' ', 'Fill in this field.'],
])('refuses an invalid %s', async (label, text, expectedError) => {
  await renderAddresses();
  await pressControl(/^Edit address/);

  await enterText(label, text);
  await pressControl('Save address');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('keeps the input after a failed save', async () => {
  const { api } = await renderAddresses();
  api.setReply(UPDATE_ADDRESS, createProblemResponse(500, 'internal_error'));
  await pressControl(/^Edit address/);

  await enterText('City', 'İzmir');
  await pressControl('Save address');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('City')).toHaveDisplayValue('İzmir');
});

it('makes another address the default', async () => {
  const otherAddress = createAddress({ id: 'address-2', isDefault: false });
  const { api } = await renderAddresses([createAddress(), otherAddress]);
  api.setReply('POST /addresses/{addressId}/default', { ...otherAddress, isDefault: true });

  await pressControl('Make default');

  expect(await screen.findByText('Default address changed')).toBeOnTheScreen();
  const [request] = api.listRequests('POST /addresses/{addressId}/default');
  expect(request?.url.pathname).toBe('/addresses/address-2/default');
});

it('deletes the last address after confirmation and shows the empty state', async () => {
  const shop = await renderAddresses();
  shop.api.setReply('DELETE /addresses/{addressId}', () => void (shop.addresses = []));

  await pressControl(/^Delete address/);
  await pressControl('Delete');

  expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
});
