import { addListener, setItems, type Action } from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createShortcuts } from '../shortcuts-service';

let mockInitialAction: Action | undefined;

jest.mock('expo-quick-actions', () => ({
  get initial() {
    return mockInitialAction;
  },
  addListener: jest.fn(),
  setItems: jest.fn(),
}));

const listener = jest.fn();

function emitAction(id: string) {
  jest.mocked(addListener).mock.lastCall?.[0]({ id, title: id });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockInitialAction = undefined;
});

test.each([
  ['ios', 'symbol:gift'],
  ['android', 'shortcut_shop'],
] as const)('sets an item with its icon on %s', async (platform, icon) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createShortcuts().setItems([{ id: 'shop', title: 'Mağaza' }]);

  expect(setItems).toHaveBeenCalledWith([{ id: 'shop', title: 'Mağaza', icon }]);
});

test('clears the items', async () => {
  await createShortcuts().setItems([]);

  expect(setItems).toHaveBeenCalledWith([]);
});

test('reports a cold-start shortcut once over two subscriptions', () => {
  mockInitialAction = { id: 'gallery', title: 'Gallery' };
  const shortcuts = createShortcuts();

  shortcuts.subscribe(listener)();
  shortcuts.subscribe(listener);

  expect(listener.mock.calls).toEqual([['gallery']]);
});

test('reports each warm-start shortcut', () => {
  createShortcuts().subscribe(listener);

  emitAction('messages');
  emitAction('messages');

  expect(listener.mock.calls).toEqual([['messages'], ['messages']]);
});

test('keeps the last shortcut chosen without a listener', () => {
  const shortcuts = createShortcuts();
  emitAction('gallery');
  emitAction('shop');

  shortcuts.subscribe(listener);

  expect(listener.mock.calls).toEqual([['shop']]);
});

test('ignores an unknown shortcut', () => {
  createShortcuts().subscribe(listener);

  emitAction('removed');

  expect(listener).not.toHaveBeenCalled();
});
