import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './apiTypes';

export type Food = ApiSchemas['Food'];
export type FoodPortion = ApiSchemas['FoodPortion'];

export async function searchFoods(
  api: ApiClient,
  query: string,
  signal: AbortSignal,
): Promise<Food[]> {
  const { data } = await api.get<ApiSchemas['FoodSearchResponse']>('/foods', {
    params: { query },
    signal,
  });
  return data.foods;
}
