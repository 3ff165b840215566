import { SECOND, type Hint } from '@cake-market/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { describeError } from './api';
import { refetch } from './queries';
import { sleep } from './sleep';
import { toast } from './toast';

/** A refetch that loses the connection waits for it, and must not block the mutation's result. */
const REFETCH_TIMEOUT = 2 * SECOND;

/** Wraps `mutate`, so that it refetches the queries under `queryKeys` before it resolves or rejects. */
export function withRefetch<Input, Result>(
  queryKeys: Hint[],
  mutate: (input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  return async (input) => {
    try {
      return await mutate(input);
    } finally {
      await Promise.race([Promise.all(queryKeys.map(refetch)), sleep(REFETCH_TIMEOUT)]);
    }
  };
}

/** A mutation that shows its error as a toast. */
export function useAction<Input = void, Result = unknown>(
  mutate: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: (input) => mutate(input),
    onError: (error) => void toast.error(describeError(error)),
  });
}
