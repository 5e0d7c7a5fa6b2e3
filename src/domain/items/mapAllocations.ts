import type { Allocation, Allocations } from './item';

/** `Array.map` that keeps the non-empty tuple type. */
export function mapAllocations(
  allocations: Allocations,
  mapAllocation: (allocation: Allocation, allocationIndex: number) => Allocation,
): Allocations {
  return allocations.map(mapAllocation) as Allocations;
}
