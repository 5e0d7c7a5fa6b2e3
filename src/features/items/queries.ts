import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { assertBusinessesUnlocked } from '../../workflows/businesses/businessAccess';
import {
  listRefundablePurchases,
  loadPurchaseWithRefunds,
  type PurchaseWithRefunds,
  type RefundablePurchase,
} from '../../workflows/items/loadItem';
import { completeMerchant } from '../../workflows/items/merchantNames';
import { suggestFiling, type SuggestionRequest, type Suggestions } from '../../workflows/items/suggestions';
import { useServices } from '../shell/servicesContext';

export function usePurchaseQuery(purchaseId: string | null): UseQueryResult<PurchaseWithRefunds | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['purchase', purchaseId],
    queryFn: () => (purchaseId ? loadPurchaseWithRefunds(services, purchaseId) : null),
  });
}

export function useRefundablePurchasesQuery(searchText: string): UseQueryResult<RefundablePurchase[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['refundablePurchases', searchText],
    queryFn: () => listRefundablePurchases(services, { searchText }),
    placeholderData: keepPreviousData,
  });
}

/** Has no data while `formBusinessId` is locked. A suggestion without its history would move the form out of its gate. */
export function useSuggestionsQuery(
  request: SuggestionRequest,
  formBusinessId: string,
  isEnabled: boolean,
): UseQueryResult<Suggestions> {
  const services = useServices();
  return useQuery({
    queryKey: ['suggestions', request, formBusinessId],
    async queryFn() {
      await assertBusinessesUnlocked(services.database, services.unlockedBusinessIds, [formBusinessId]);
      return suggestFiling(services, request);
    },
    enabled: isEnabled,
  });
}

export function useMerchantCompletionsQuery(prefix: string): UseQueryResult<string[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['merchantCompletions', prefix],
    queryFn: () => completeMerchant(services, prefix),
    placeholderData: keepPreviousData,
  });
}
