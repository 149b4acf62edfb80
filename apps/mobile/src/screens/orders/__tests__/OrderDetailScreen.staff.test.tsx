import type { Order } from '@duvak/api-types';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createPhoto } from '../../../../dev/testing/factories/photos';
import { createOrder, createOrderLine } from '../../../../dev/testing/factories/shop';
import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { API_URL, pressControl } from '../../../../dev/testing/render-app';
import {
  createOrderAfter,
  renderOrderDetail,
  serveOrder,
} from '../../../../dev/testing/render-orders';

const STATUS_ROUTE = 'PUT /orders/{orderId}/status';
const STATUS_ACTION = /Confirm order|Start production|Mark as shipped|Cancel order/;

async function renderOrder(order: Order) {
  const app = await renderOrderDetail('staff', serveOrder(order));
  await screen.findByText('Order #1001');
  return app;
}

describe('status', () => {
  test.each([
    ['Confirm order', 'confirmed', 'Order confirmed'],
    ['Mark as shipped', 'shipped', 'Marked as shipped'],
    ['Cancel order', 'cancelled', 'Order cancelled'],
  ] as const)('%s asks first, then sets %s', async (action, status, expectedToast) => {
    const { api } = await renderOrder(createOrderAfter());
    api.setReply(STATUS_ROUTE, () => {
      serveOrder(createOrderAfter(status), api);
      return createOrderAfter(status);
    });

    await pressControl(action);
    await screen.findByText(/^The couple will be notified/);
    expect(api.listRequests(STATUS_ROUTE)).toEqual([]);
    await pressControl(action);

    expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
    expect(api.listRequests(STATUS_ROUTE)).toMatchObject([{ body: { status } }]);
    await waitFor(() => expect(screen.queryByRole('button', { name: action })).toBeNull());
  });

  test.each(['shipped', 'cancelled'] as const)('a %s order offers no change', async (status) => {
    await renderOrder(createOrderAfter(status));

    expect(screen.queryAllByRole('button', { name: STATUS_ACTION })).toEqual([]);
  });

  test('a change that another phone preempted is explained, and the sheet closes', async () => {
    const { api } = await renderOrder(createOrderAfter());
    api.setReply(STATUS_ROUTE, createProblemResponse(409, 'order_status_not_allowed'));
    await pressControl('Confirm order');
    await screen.findByText('Confirm order #1001?');

    serveOrder(createOrderAfter('cancelled'), api);
    await pressControl('Confirm order');

    expect(await screen.findByText(/^This order has already moved on/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Confirm order #1001?')).toBeNull());
  });

  test('changes are disabled offline', async () => {
    const { services } = await renderOrder(createOrderAfter());

    act(() => services.connectivity.setHasNetwork(false));

    expect(screen.getByRole('button', { name: 'Confirm order' })).toBeDisabled();
  });
});

describe('couple and address', () => {
  test('the names lead to the couple', async () => {
    await renderOrder(createOrder());

    await pressControl(/Elif & Mert/);

    expect(await screen.findByText('Stage 1 of 7')).toBeOnTheScreen();
  });

  test('Call dials the recipient', async () => {
    const { services } = await renderOrder(createOrder());
    const callPhone = jest.spyOn(services.externalLinks, 'callPhone');

    await pressControl('Call');

    expect(callPhone).toHaveBeenCalledWith('+905321234567');
  });

  test('Copy puts a shipping label on the clipboard', async () => {
    const { services } = await renderOrder(createOrder());
    const copyText = jest.spyOn(services.clipboard, 'copyText');

    await pressControl('Copy');

    await screen.findByText('Address copied');
    expect(copyText).toHaveBeenCalledWith(
      'Elif Kaya\nModa Caddesi 12/4\n34710 Kadıköy / İstanbul\n+90 532 123 45 67',
    );
  });

  test('the order of a deleted couple has no names or address', async () => {
    await renderOrder(
      createOrder({ coupleId: undefined, partnerNames: undefined, addressSnapshot: undefined }),
    );

    expect(screen.getByText('Deleted couple')).toBeOnTheScreen();
    expect(screen.queryByText('Delivery address')).toBeNull();
  });
});

describe('images', () => {
  const image = createPhoto(1);
  const { filename, fullUrl } = image;
  const line = createOrderLine({ image, filename, fullUrl, imageSource: 'gallery' });

  test('a filename opens the image, whose full-size file can be shared', async () => {
    const { services } = await renderOrder(createOrder({ lines: [line] }));
    await pressControl('Open DSC_0001.jpg');
    await screen.findByText('6000 × 4000 px');

    await pressControl('Share');
    await waitFor(() =>
      expect(services.fileTransfer.downloads).toMatchObject([{ url: API_URL + fullUrl }]),
    );
    services.fileTransfer.downloads[0]?.complete();

    await waitFor(() =>
      expect(services.shareSheet.shared).toMatchObject([{ uri: 'file:///temporary/DSC_0001.jpg' }]),
    );
  });

  test.each([
    [undefined, 'The couple chose no photo'],
    [filename, 'DSC_0001.jpg This photo was deleted'],
  ])('a line with the filename %s and no image says why', async (lineFilename, expected) => {
    await renderOrder(createOrder({ lines: [createOrderLine({ filename: lineFilename })] }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
