import type { Cart } from '@duvak/api-types';
import { createStore } from 'zustand';

export interface CartState {
  /** By line id: the quantities that the user has set and the server has not answered yet. */
  pendingQuantities: Readonly<Record<string, number>>;
  setQuantity: (lineId: string, quantity: number) => void;
  /** Calls `sendRequest` after every earlier change has been answered. */
  enqueueChange: (sendRequest: () => Promise<Cart>) => Promise<void>;
}

interface CartStoreOptions {
  sendQuantity: (lineId: string, quantity: number) => Promise<Cart>;
  /** Receives each response, in request order, before its pending quantity is cleared. */
  onCartReceived: (cart: Cart) => void;
  /** Called after a quantity that `sendQuantity` rejected has been reverted. */
  onQuantityReverted: (error: unknown) => void;
  /** Once it is aborted, no quantity is sent or reported. */
  signal: AbortSignal;
}

/** Holds the optimistic changes to the server's cart, and sends one request at a time. */
export function createCartStore(options: CartStoreOptions) {
  const { sendQuantity, onCartReceived, onQuantityReverted, signal } = options;
  return createStore<CartState>((set, get) => {
    let queueTail: Promise<unknown> = Promise.resolve();

    function enqueueTask(runTask: () => Promise<void>) {
      const result = queueTail.then(runTask);
      queueTail = Promise.allSettled([result]);
      return result;
    }

    /** Sends the newest quantity, so that taps made during a request share the next one. */
    async function syncQuantity(lineId: string) {
      const quantity = get().pendingQuantities[lineId];
      if (quantity === undefined || signal.aborted) return;
      try {
        onCartReceived(await sendQuantity(lineId, quantity));
        if (get().pendingQuantities[lineId] === quantity) clearPendingQuantity(lineId);
      } catch (error) {
        clearPendingQuantity(lineId);
        if (!signal.aborted) onQuantityReverted(error);
      }
    }

    function clearPendingQuantity(lineId: string) {
      const entries = Object.entries(get().pendingQuantities).filter(([id]) => id !== lineId);
      set({ pendingQuantities: Object.fromEntries(entries) });
    }

    return {
      pendingQuantities: {},

      setQuantity: (lineId, quantity) => {
        set({ pendingQuantities: { ...get().pendingQuantities, [lineId]: quantity } });
        void enqueueTask(() => syncQuantity(lineId));
      },

      enqueueChange: (sendRequest) => enqueueTask(() => sendRequest().then(onCartReceived)),
    };
  });
}
