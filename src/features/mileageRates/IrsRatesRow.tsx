import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { useServices } from '../shell/servicesContext';

const IRS_RATES_URL = 'https://www.irs.gov/tax-professionals/standard-mileage-rates';

export function IrsRatesRow(): ReactNode {
  const { systemLinks } = useServices();
  const { mutate } = useMutation({
    mutationFn: () => systemLinks.openUrl(IRS_RATES_URL),
    meta: { errorTitle: 'Couldn’t open irs.gov' },
  });
  return <ListRow symbol="arrow.up.right" title="Look up the rate on irs.gov" titleColor="accent" onPress={mutate} />;
}
