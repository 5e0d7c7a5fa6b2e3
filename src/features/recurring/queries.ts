import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { UndoableResult } from '../../workflows/records/undoChanges';
import { loadRecurringOverview, type RecurringOverview } from '../../workflows/recurring/listDueBills';
import { settleDueDate, type SettleRequest } from '../../workflows/recurring/settleDueDate';
import { useServices } from '../shell/servicesContext';
import { useAppStatus } from '../shell/useAppStatus';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';

export function useRecurringOverviewQuery(): UseQueryResult<RecurringOverview> {
  const services = useServices();
  // A return to the foreground renders again, and on a later day that changes the key.
  useAppStatus();
  return useQuery({
    queryKey: ['recurringOverview', services.clock.getToday()],
    queryFn: () => loadRecurringOverview(services),
  });
}

/** Skips a due date or links an item to it, and offers Undo. */
export function useSettleMutation(): UseMutationResult<UndoableResult, Error, SettleRequest> {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();
  return useMutation({
    mutationFn: (request: SettleRequest) => settleDueDate(services, request),
    onSuccess: confirmWithUndo,
    meta: { errorTitle: 'Couldn’t update this bill' },
  });
}
