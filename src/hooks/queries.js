import { QueryClient, keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from './useServices';

/** A cache in which everything stays fresh until the database changes. */
export function createQueryClient(db) {
  const client = new QueryClient({
    defaultOptions: { queries: { staleTime: Infinity, retry: false, networkMode: 'always' } },
  });
  db.onChange(() => client.invalidateQueries());
  return client;
}

/** A read for a whole screen. While the screen is hidden it waits, so a save pays for one only. */
export function useScreenQuery(queryKey, read) {
  const services = useServices();
  return useQuery({
    queryKey,
    queryFn: () => read(services),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
}

/** A small read that follows every change. */
export function useLiveQuery(queryKey, read) {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => read(services) });
}

export const useMoment = (id) => useLiveQuery(['moment', id], ({ moments }) => moments.get(id));
export const useCard = (id) => useLiveQuery(['card', id], ({ moments }) => moments.card(id));
export const useCategories = () =>
  useLiveQuery(['categories'], ({ categories }) => categories.list());
