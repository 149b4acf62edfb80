import type { ErrorCode, Selection } from '@duvak/api-types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { FakeImageCache } from '../../../dev/fakes/fake-media-services';
import { flushPromises } from '../../../dev/testing/app-storage';
import { createSelection } from '../../../dev/testing/factories/photos';
import { createNetworkError, createResponseError } from '../../services/api-error';
import { createOfflineStorage, SELECTION_RECORD_NAME } from '../../services/offline-storage';
import {
  createSelectionStore,
  type FavouriteTap,
  type SelectionSnapshot,
} from '../selection-store';

const LIMIT = 3;
const RUN_OPTIONS = { seed: 20270612, numRuns: 200 };

type Step =
  | { type: 'tap' | 'partnerTap' | 'deletePhoto'; photoId: string }
  | { type: 'deliver' | 'loseRequest' | 'loseResponse' | 'disconnect' | 'reconnect' | 'restart' };

class ModelServer {
  selection = createSelection({ favouriteLimit: LIMIT });
  readonly deletedIds = new Set<string>();

  applyTap({ photoId, isFavourite }: FavouriteTap): Selection | ErrorCode {
    const otherIds = this.selection.favouritePhotoIds.filter((id) => id !== photoId);
    if (this.deletedIds.has(photoId)) return 'not_found';
    if (isFavourite && otherIds.length >= LIMIT) return 'favourite_limit_reached';
    const favouritePhotoIds = isFavourite ? [...otherIds, photoId] : otherIds;
    this.selection = { ...this.selection, favouritePhotoIds, version: this.selection.version + 1 };
    return this.selection;
  }
}

/** Each request waits in `requests` until a step decides its outcome. */
async function launchApp(server: ModelServer) {
  const storage = createOfflineStorage(new FakeImageCache());
  await storage.openAccount('account');
  const records = storage.getRecords();
  const requests: ((outcome: Step['type']) => void)[] = [];
  const store = createSelectionStore({
    snapshot: records.values.get(SELECTION_RECORD_NAME) as SelectionSnapshot | undefined,
    saveSnapshot: (snapshot) => records.saveRecord(SELECTION_RECORD_NAME, snapshot),
    sendTap: (tap) =>
      new Promise((resolve, reject) =>
        requests.push((outcome) => {
          const result = outcome === 'loseRequest' ? null : server.applyTap(tap);
          if (result === null || outcome === 'loseResponse') reject(createNetworkError());
          else if (typeof result === 'string') reject(createResponseError(409, { code: result }));
          else resolve(result);
        }),
      ),
    onTapsRefused: () => {},
    signal: new AbortController().signal,
  });
  return { store, requests, ...store.getState() };
}

/** Runs `steps`, reconnects, and returns each side's favourites and those that the user chose. */
async function runSteps(steps: Step[]) {
  await AsyncStorage.clear();
  const server = new ModelServer();
  const chosenIds = new Set<string>();
  let app = await launchApp(server);
  app.receiveSelection(server.selection);

  async function runStep(step: Step) {
    await flushPromises();
    switch (step.type) {
      case 'tap':
        app.toggleFavourite(step.photoId);
        if (!chosenIds.delete(step.photoId) && chosenIds.size < LIMIT) chosenIds.add(step.photoId);
        break;
      case 'partnerTap':
        server.applyTap({
          photoId: step.photoId,
          isFavourite: !server.selection.favouritePhotoIds.includes(step.photoId),
        });
        break;
      case 'deletePhoto':
        server.applyTap({ photoId: step.photoId, isFavourite: false });
        server.deletedIds.add(step.photoId);
        break;
      case 'disconnect':
        app.setIsPaused(true);
        break;
      case 'reconnect':
        app.setIsPaused(false);
        app.receiveSelection(server.selection);
        break;
      case 'restart':
        app = await launchApp(server);
        break;
      default:
        app.requests.shift()?.(step.type);
    }
    await flushPromises();
    expect(app.store.getState().favouriteIds.size).toBeLessThanOrEqual(LIMIT);
  }

  for (const step of steps) await runStep(step);
  await runStep({ type: 'reconnect' });
  while (app.requests.length > 0) await runStep({ type: 'deliver' });

  const { favouriteIds, pendingTaps } = app.store.getState();
  const serverIds = new Set(server.selection.favouritePhotoIds);
  return { appIds: favouriteIds, serverIds, chosenIds, pendingTaps };
}

function createPhotoStep(type: 'tap' | 'partnerTap' | 'deletePhoto') {
  return fc.constantFrom('a', 'b', 'c', 'd', 'e').map((photoId): Step => ({ type, photoId }));
}

const ownStep = fc.oneof(
  createPhotoStep('tap'),
  fc
    .constantFrom('deliver', 'loseRequest', 'loseResponse', 'disconnect', 'reconnect', 'restart')
    .map((type): Step => ({ type })),
);

function createStepList(step: fc.Arbitrary<Step>) {
  return fc.array(step, { maxLength: 40, size: 'max' });
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

it('loses no tap across disconnects, lost responses and restarts', async () => {
  const property = fc.asyncProperty(createStepList(ownStep), async (steps) => {
    const { appIds, serverIds, chosenIds } = await runSteps(steps);

    expect(serverIds).toEqual(chosenIds);
    expect(appIds).toEqual(chosenIds);
  });
  await fc.assert(property, RUN_OPTIONS);
});

it('agrees with the server when the partner and the studio also change the selection', async () => {
  const step = fc.oneof(
    { arbitrary: ownStep, weight: 12 },
    { arbitrary: createPhotoStep('partnerTap'), weight: 3 },
    createPhotoStep('deletePhoto'),
  );
  const property = fc.asyncProperty(createStepList(step), async (steps) => {
    const { appIds, serverIds, pendingTaps } = await runSteps(steps);

    expect(appIds).toEqual(serverIds);
    expect(pendingTaps).toEqual([]);
  });
  await fc.assert(property, RUN_OPTIONS);
});
