import { useAction } from './useAction';
import { useServices } from './useRuntime';

export function useOpenLegalPage() {
  const { backend, device } = useServices();
  return useAction((page: 'privacy' | 'terms') => device.links.open(`${backend.address}/${page}`))
    .run;
}
