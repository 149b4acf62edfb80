import { readResponse } from '../../src/services/api-client';
import { createCouple, signInToApi, STAFF_LOGIN } from '../support/api';
import { closeSheetWith, pressButton } from '../support/couple-management';
import { expect, test } from '../support/fixtures';
import { createImageFiles, pickFiles } from '../support/staff-screens';

test('staff add a product and advance its order, which the couple follows', async ({
  openApp,
  serverUrl,
  staffApi,
}) => {
  const staffPage = await openApp(STAFF_LOGIN);
  const { login, params } = await createCouple(staffApi);

  await test.step('staff add a product with an image and a typed price', async () => {
    await staffPage.getByRole('tab', { name: 'Content' }).click();
    await pressButton(staffPage, 'Products');
    await pressButton(staffPage, 'Add the first product');
    await pickFiles(staffPage, 'Choose an image', createImageFiles(1));
    await staffPage.getByRole('textbox', { name: 'Name', exact: true }).fill('Framed print');
    await staffPage.getByLabel('Size or name of option 1').fill('60 × 90');
    await staffPage.getByLabel('Price of option 1').fill('1.250,50');
    await staffPage.getByRole('button', { name: 'Replace' }).waitFor();
    await pressButton(staffPage, 'Save');
    await expect(staffPage.getByText('60 × 90 · 1,250.50 TRY')).toBeVisible();
  });

  await test.step('an order for two reaches the staff tab', async () => {
    const api = await signInToApi(serverUrl, login);
    const [product] = (await readResponse(api.GET('/products'))).items;
    expect(product?.image).toMatchObject({ width: 600, height: 400 });
    const line = {
      productId: product?.id ?? '',
      optionId: product?.options[0]?.id ?? '',
      quantity: 2,
    };
    await readResponse(api.POST('/couples/{coupleId}/cart/lines', { params, body: line }));
    const address = await readResponse(
      api.POST('/couples/{coupleId}/addresses', {
        params,
        body: {
          recipient: 'Elif Kaya',
          phone: login.phone,
          line: 'Moda Caddesi 12/4',
          district: 'Kadıköy',
          city: 'İstanbul',
          postalCode: '34710',
        },
      }),
    );
    const body = { addressId: address.id, expectedTotalMinor: 250_100 };
    await readResponse(api.POST('/couples/{coupleId}/orders', { params, body }));

    await pressButton(staffPage, 'Back');
    await staffPage.getByRole('tab', { name: 'Shop orders, 1 new' }).click();
    await pressButton(staffPage, /#1001.*2,501\.00 TRY/);
  });

  await test.step('the couple is notified of the confirmation, and sees the shipment live', async () => {
    await pressButton(staffPage, 'Confirm order');
    await closeSheetWith(staffPage, 'Confirm order');
    const couplePage = await openApp(login);
    await pressButton(couplePage, /^Notifications/);
    await pressButton(couplePage, 'Your order was updated');
    await expect(couplePage.getByText('The studio confirmed your order.')).toBeVisible();

    await pressButton(staffPage, 'Mark as shipped');
    await closeSheetWith(staffPage, 'Mark as shipped');

    await expect(couplePage.getByText('Your order is on its way to you.')).toBeVisible();
  });
});
