import { getRequestProblem, type Problem } from '@cake-market/contract';
import { useAvailabilities } from './queries';

/** For each baker, in order, why she cannot be asked for `deliveryAt`. Undefined if she can. */
type RequestProblemLister = (deliveryAt: string | undefined) => (Problem | undefined)[];

export function useRequestProblems(bakerIds: string[]): RequestProblemLister {
  const availabilities = useAvailabilities(bakerIds);
  return (deliveryAt) =>
    availabilities.map((availability) =>
      availability && deliveryAt
        ? getRequestProblem(availability, deliveryAt, new Date())
        : undefined,
    );
}
