import { useMutation, useQuery } from '@tanstack/react-query';
import { readSetting, type Setting, writeSetting } from '../../database/settingRepository';
import { useServices } from './servicesContext';

/** Returns the value of `setting`, which is its default until it has loaded, and a function that stores a new one. */
export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => void] {
  const { database } = useServices();
  const { data = setting.defaultValue } = useQuery({
    queryKey: ['setting', setting.key],
    queryFn: () => readSetting(database, setting),
  });
  const { mutate } = useMutation({
    mutationFn: (value: Value) => writeSetting(database, setting, value),
    meta: { errorTitle: 'Couldn’t save this setting' },
  });
  return [data, mutate];
}
