import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listLiveRecords } from '../../database/recordStore';
import type { PaymentLabel } from '../../domain/paymentLabels/paymentLabel';
import { useServices } from '../shell/servicesContext';

export function usePaymentLabelsQuery(): UseQueryResult<PaymentLabel[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['paymentLabels'], queryFn: () => listLiveRecords(database, 'payment_label') });
}
