import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { UndoableResult } from '../../workflows/records/undoChanges';
import { loadRecurringOverview, type RecurringOverview } from '../../workflows/recurring/listDueBills';
import { settleDueDate, type SettleRequest } from '../../workflows/recurring/settleDueDate';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';

export function useRecurringOverviewQuery(): UseQueryResult<RecurringOverview> {
  const services = useServices();
  return useQuery({ queryKey: ['recurringOverview'], queryFn: () => loadRecurringOverview(services) });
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
