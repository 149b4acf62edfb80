import type {
  Address,
  AddressInput,
  CartLine,
  CartLineInput,
  CartQuantityInput,
  OrderInput,
  Product,
} from '@duvak/api-types';

import { createPhotos } from './factories/photos';
import {
  createAddress,
  createCart,
  createCartLine,
  createOrder,
  createProduct,
} from './factories/shop';
import { createPage, createProblemResponse, type RecordedRequest } from './fake-api';
import { FakeGallery } from './fake-gallery';
import { pressControl, renderApp } from './render-app';

function readResourceId({ url }: RecordedRequest) {
  return url.pathname.split('/')[2];
}

/** One couple's shop behind `api`. A test can change its fields as staff or a partner would. */
export class FakeShop {
  products: Product[] = [createProduct()];
  lines: CartLine[] = [];
  addresses: Address[] = [];

  readonly gallery = new FakeGallery(0);
  readonly api = this.gallery.api
    .setReply('GET /products', () => createPage(this.products))
    .setReply('GET /couples/{coupleId}/cart', () => createCart(this.lines))
    .setReply('POST /couples/{coupleId}/cart/lines', ({ body }) => {
      this.lines = [...this.lines, createCartLine(body as CartLineInput)];
      return createCart(this.lines);
    })
    .setReply('PUT /cart-lines/{lineId}', (request) => this.setQuantity(request))
    .setReply('DELETE /cart-lines/{lineId}', (request) => {
      this.lines = this.lines.filter(({ id }) => id !== readResourceId(request));
      return createCart(this.lines);
    })
    .setReply('GET /couples/{coupleId}/addresses', () => createPage(this.addresses))
    .setReply('POST /couples/{coupleId}/addresses', ({ body }) => {
      const address = createAddress({ ...(body as AddressInput), id: 'new-address' });
      this.addresses = [...this.addresses, address];
      return address;
    })
    .setReply('POST /couples/{coupleId}/orders', (request) => this.placeOrder(request));

  constructor(state?: Partial<Pick<FakeShop, 'products' | 'lines' | 'addresses'>>) {
    Object.assign(this, state);
  }

  /** Publishes `photoCount` photos, of which the first is the cover. */
  publishPhotos(photoCount: number) {
    this.gallery.photos = createPhotos(photoCount);
    const coverPhoto = this.gallery.photos[0];
    this.api.setReply('GET /couples/{coupleId}', () => ({
      ...this.gallery.getCouple(),
      coverPhoto,
    }));
    return this;
  }

  setQuantity(request: RecordedRequest) {
    const { quantity } = request.body as CartQuantityInput;
    this.lines = this.lines.map((line) =>
      line.id === readResourceId(request) ? { ...line, quantity } : line,
    );
    return createCart(this.lines);
  }

  private placeOrder({ body }: RecordedRequest) {
    const cart = createCart(this.lines);
    if (cart.lines.length === 0) return createProblemResponse(409, 'cart_empty', { cart });
    if (cart.lines.some((line) => !line.isAvailable)) {
      return createProblemResponse(409, 'cart_line_unavailable', { cart });
    }
    if (cart.totalMinor !== (body as OrderInput).expectedTotalMinor) {
      return createProblemResponse(409, 'price_changed', { cart });
    }
    this.lines = [];
    return createOrder({ lines: cart.lines });
  }
}

/** Renders the app as the couple on the Shop tab, and presses `buttonNames` in order. */
export async function renderShop({ api }: FakeShop, ...buttonNames: (string | RegExp)[]) {
  const app = await renderApp({ role: 'couple', api });
  await pressControl('Shop', 'tab');
  for (const name of buttonNames) await pressControl(name);
  return app;
}
