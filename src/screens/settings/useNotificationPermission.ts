import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';

const QUERY_KEY = ['hasNotificationPermission'];

/**
 * The system's permission, read again whenever the app returns to the foreground. It is
 * never copied to the preferences, so a denial stays on this device.
 */
export function useNotificationPermission() {
  const { reminders, lifecycle } = useServices();
  const queryClient = useQueryClient();
  const { data: isGranted, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => reminders.hasPermission(),
  });

  useEffect(
    () => lifecycle.subscribe((isForeground) => void (isForeground && refetch())),
    [lifecycle, refetch],
  );

  const requestPermission = useCallback(async () => {
    const isNowGranted = await reminders.requestPermission();
    queryClient.setQueryData(QUERY_KEY, isNowGranted);
    return isNowGranted;
  }, [reminders, queryClient]);

  return { isGranted, requestPermission };
}
