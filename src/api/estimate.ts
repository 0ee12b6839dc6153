import { createId } from '../domain/ids';
import type { EstimateRequest } from '../domain/mealDraft';
import type { MealItem } from '../domain/records';
import type { PhotoFiles } from '../services/photos';
import type { ApiClient } from './apiClient';
import { hasErrorCode } from './ApiError';
import type { ApiSchemas } from './apiTypes';
import { uploadPhoto } from './photoUpload';

interface EstimateOptions {
  api: ApiClient;
  photoFiles: PhotoFiles;
  signal: AbortSignal;
}

/**
 * Sends `request`. When it is refused for lack of a subscription, one of `earlierRequests`
 * may have spent the free estimate and lost its response, so those are retried in turn.
 * Resolves to the request that was answered, with its items.
 */
export async function requestEstimate(
  request: EstimateRequest,
  earlierRequests: readonly EstimateRequest[],
  options: EstimateOptions,
): Promise<{ request: EstimateRequest; items: MealItem[] }> {
  const { api, photoFiles, signal } = options;
  if (request.photoPath) await uploadPhoto(api, photoFiles, request.photoPath, signal);
  try {
    const { data } = await api.post<ApiSchemas['EstimateResponse']>(
      '/estimate',
      request,
      {
        signal,
      },
    );
    return { request, items: data.items.map((item) => ({ ...item, id: createId() })) };
  } catch (error) {
    const [nextRequest, ...remainingRequests] = earlierRequests.filter(
      ({ requestId }) => requestId !== request.requestId,
    );
    if (!nextRequest || !hasErrorCode(error, 'subscription_required')) throw error;
    return requestEstimate(nextRequest, remainingRequests, options);
  }
}
