import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchFoods } from '../../../api/foods';
import { searchItemHistory } from '../../../domain/itemHistory';
import { countCodePoints, LIMITS } from '../../../domain/records';
import { useApi, useIsOnline } from '../../../store/sessionHooks';
import { useItemHistory } from './useItemHistory';

const MAX_PAST_ITEM_COUNT = 3;
const MAX_FOOD_COUNT = 5;
const MIN_CATALOG_QUERY_LENGTH = 2;

/** The user's own items that match `name`, and the catalog's. */
export function useFoodSuggestions(name: string) {
  const api = useApi();
  const isOnline = useIsOnline();
  const history = useItemHistory();

  const query = name.trim().toLowerCase();
  const queryLength = countCodePoints(query);
  const isSearchable =
    queryLength >= MIN_CATALOG_QUERY_LENGTH && queryLength <= LIMITS.itemNameLength.max;
  const isEnabled = isOnline && isSearchable;
  const catalogQuery = useQuery({
    queryKey: ['foods', query],
    queryFn: ({ signal }) => searchFoods(api, query, signal),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
    staleTime: Infinity,
    retry: false,
  });

  return {
    pastItems: searchItemHistory(history, query, MAX_PAST_ITEM_COUNT),
    foods: catalogQuery.data?.slice(0, MAX_FOOD_COUNT) ?? [],
    catalogStatus: isSearchable && !isOnline ? ('offline' as const) : catalogQuery.status,
  };
}

export type FoodSuggestionResults = ReturnType<typeof useFoodSuggestions>;
