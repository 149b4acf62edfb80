import type { Address, Cart, CartLine, Order, OrderLine, Product } from '@duvak/api-types';

import { calculateTotal } from '../../../src/utils/money';
import { COUPLE_ID } from './sessions';

const CANVAS_LINE = {
  productKind: 'canvas',
  productName: 'Gallery canvas',
  optionLabel: '30 × 45',
  unitPriceMinor: 45_000,
  quantity: 2,
} as const;

export function createProduct(overrides?: Partial<Product>): Product {
  return {
    id: 'product-1',
    kind: 'canvas',
    name: 'Gallery canvas',
    description: 'Cotton canvas on a pine frame, ready to hang.',
    options: [
      { id: 'option-1', label: '30 × 45', priceMinor: 45_000 },
      { id: 'option-2', label: '60 × 90', priceMinor: 115_000 },
    ],
    active: true,
    ...overrides,
  };
}

export function createCartLine(overrides?: Partial<CartLine>): CartLine {
  return {
    ...CANVAS_LINE,
    id: 'cart-line-1',
    productId: 'product-1',
    optionId: 'option-1',
    isAvailable: true,
    ...overrides,
  };
}

export function createCart(lines: CartLine[] = []): Cart {
  return { lines, totalMinor: calculateTotal(lines.filter((line) => line.isAvailable)) };
}

export function createAddress(overrides?: Partial<Address>): Address {
  return {
    id: 'address-1',
    recipient: 'Elif Kaya',
    phoneE164: '+905321234567',
    line: 'Moda Caddesi 12/4',
    district: 'Kadıköy',
    city: 'İstanbul',
    postalCode: '34710',
    isDefault: true,
    ...overrides,
  };
}

export function createOrderLine(overrides?: Partial<OrderLine>): OrderLine {
  return { ...CANVAS_LINE, id: 'order-line-1', ...overrides };
}

export function createOrder(overrides?: Partial<Order>): Order {
  const lines = overrides?.lines ?? [createOrderLine()];
  const placedAt = '2027-01-05T09:00:00Z';
  return {
    id: 'order-1',
    number: 1001,
    coupleId: COUPLE_ID,
    partnerNames: ['Elif', 'Mert'],
    status: 'placed',
    nextStatuses: ['confirmed', 'in_production', 'shipped', 'cancelled'],
    statusHistory: [{ status: 'placed', changedAt: placedAt }],
    lines,
    addressSnapshot: createAddress(),
    totalMinor: calculateTotal(lines),
    currency: 'TRY',
    placedAt,
    ...overrides,
  };
}
