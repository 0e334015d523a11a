import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { useOnForeground } from './useOnForeground';

/** `permission` is undefined until the system has answered. */
export function useCameraPermission() {
  const { camera } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.getPermission(),
  });
  const request = useMutation({ mutationFn: () => camera.requestPermission(), onSuccess: () => refetch() });

  // The user may have changed it in the system's settings.
  useOnForeground(refetch);

  // Android would prompt a second time, but a refusal stands for as long as the caller is mounted.
  const isRefused = request.data === 'denied' && data !== 'granted';
  return { permission: isRefused || isError ? 'denied' : data, requestPermission: request.mutateAsync };
}
