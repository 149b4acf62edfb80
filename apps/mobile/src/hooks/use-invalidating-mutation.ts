import {
  useMutation,
  useQueryClient,
  type MutationOptions,
  type QueryKey,
} from '@tanstack/react-query';

import type { ApiClient } from '../services/api-client';
import { ApiError } from '../services/api-error';
import { useApi } from '../stores/account-scope';

/**
 * A mutation that stays pending until the queries under `queryKeys` show its result. A refusal
 * refetches them too, because it often means that another phone changed the data.
 */
export function useInvalidatingMutation<Data, Variables = void>(
  queryKeys: readonly QueryKey[],
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Data>,
  options?: Pick<MutationOptions, 'scope'>,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSettled: async (_, error) => {
      if (error instanceof ApiError && error.isTransient) return;
      await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
    },
  });
}
