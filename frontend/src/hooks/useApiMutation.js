import { useMutation, useQueryClient } from '@tanstack/react-query';

/**
 * A mutation that refreshes `invalidatedKeys`. On success it stays pending until they are current.
 * It refreshes them on failure too, because a refusal often means that the screen is out of date.
 */
export function useApiMutation({ invalidatedKeys, ...options }) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSettled: (_data, error) => {
      const refetches = invalidatedKeys.map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      );
      return error ? undefined : Promise.all(refetches);
    },
  });
}
