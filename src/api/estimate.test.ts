import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { EstimateRequest } from '../domain/mealDraft';
import { createTestStores } from '../testing/createTestStores';
import { buildMealItem } from '../testing/recordBuilders';
import { requestEstimate } from './estimate';

const REQUEST: EstimateRequest = { requestId: 'new', text: 'udon', mealType: 'lunch' };
const EARLIER_REQUEST: EstimateRequest = {
  ...REQUEST,
  requestId: 'earlier',
  text: 'egg',
};
const SUCCESS = { data: { items: [buildMealItem()] } };
const REFUSAL = { status: 402, data: { code: 'subscription_required' } };

async function createEstimateContext() {
  const services = createFakeServices();
  const { stores, server } = await createTestStores(services);
  const { photoFiles } = services;
  const options = {
    api: stores.session.api,
    photoFiles,
    signal: new AbortController().signal,
  };
  return { server, photoFiles, options };
}

describe('requestEstimate', () => {
  it('uploads the photo before the request that names it', async () => {
    const { server, photoFiles, options } = await createEstimateContext();
    photoFiles.files.set('meal.jpg', new ArrayBuffer(1));
    server.respond('POST /photos', {});
    server.respond('POST /estimate', SUCCESS);

    await requestEstimate({ ...REQUEST, photoPath: 'meal.jpg' }, [], options);

    const actual = server.requests.map(({ route }) => route);
    expect(actual).toEqual(['POST /photos', 'POST /estimate']);
  });

  it('recovers the result of an earlier request after a 402', async () => {
    const { server, options } = await createEstimateContext();
    const respond = jest.fn().mockReturnValueOnce(REFUSAL).mockReturnValueOnce(SUCCESS);
    server.respond('POST /estimate', respond);

    const actual = await requestEstimate(REQUEST, [EARLIER_REQUEST], options);

    expect(actual).toMatchObject({ request: EARLIER_REQUEST, items: [{ name: 'Egg' }] });
  });

  it('rejects with the 402 once each request has been refused', async () => {
    const { server, options } = await createEstimateContext();
    server.respond('POST /estimate', REFUSAL);

    const actual = requestEstimate(REQUEST, [REQUEST, EARLIER_REQUEST], options);

    await expect(actual).rejects.toMatchObject({ code: 'subscription_required' });
    expect(server.requests.map(({ data }) => data)).toEqual([REQUEST, EARLIER_REQUEST]);
  });

  it('does not send earlier requests after another failure', async () => {
    const { server, options } = await createEstimateContext();
    server.respond('POST /estimate', 'timeout');

    const actual = requestEstimate(REQUEST, [EARLIER_REQUEST], options);

    await expect(actual).rejects.toMatchObject({ code: 'timeout' });
    expect(server.requests).toHaveLength(1);
  });
});
