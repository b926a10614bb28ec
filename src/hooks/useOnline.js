import { useEffect, useState } from 'react';
import { useDevice } from './useServices';

export function useOnline() {
  const { network } = useDevice();
  const [online, setOnline] = useState(true);
  useEffect(() => network.watch(setOnline), [network]);
  return online;
}
