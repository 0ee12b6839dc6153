import { z } from 'zod';

import { defineAccountValue } from '../store/accountValue';
import { buildErrorResponse, createTestApp } from '../testing/createTestApp';
import { buildMeal } from '../testing/recordBuilders';

const photoPath = '22222222-2222-4222-8222-222222222222.jpg';
const photoMeal = buildMeal({ photoPath, localDate: '2020-01-01' });

async function startWithPhotoMeal() {
  const app = await createTestApp();
  await app.services.photoFiles.save(photoPath, 'file:///photo.jpg');
  await app.actions.saveMeal(photoMeal);
  return app;
}

test('a photo is uploaded before its meal, and its file is then removed', async () => {
  const app = await startWithPhotoMeal();

  await app.sync();

  expect(app.listRoutes()).toEqual(['GET /sync', 'POST /photos', 'POST /sync']);
  expect(await app.services.photoFiles.list()).toEqual([]);
});

test('a photo is uploaded again until its meal is accepted', async () => {
  const app = await startWithPhotoMeal();
  app.server.respond('POST /sync', 'network');
  await expect(app.sync()).rejects.toThrow();
  app.server.requests.length = 0;

  await expect(app.sync()).rejects.toThrow();

  expect(app.listRoutes()).toContain('POST /photos');
});

test('a photo that two meals share is uploaded once', async () => {
  const app = await startWithPhotoMeal();
  await app.actions.saveMeal(buildMeal({ photoPath }));

  await app.sync();

  expect(app.listRoutes()).toEqual(['GET /sync', 'POST /photos', 'POST /sync']);
});

test('unavailable photo storage holds back only the meal with the photo', async () => {
  const app = await startWithPhotoMeal();
  await app.actions.saveMeal(buildMeal());
  app.server.respond('POST /photos', buildErrorResponse(503, 'service_unavailable'));

  await expect(app.sync()).rejects.toMatchObject({ code: 'service_unavailable' });

  expect(await app.listAllMeals()).toMatchObject([
    { photoPath, syncState: 'pending' },
    { syncState: 'synced' },
  ]);
});

test('a refused photo marks its meal as rejected and keeps the file', async () => {
  const app = await startWithPhotoMeal();
  app.server.respond('POST /photos', buildErrorResponse(413, 'payload_too_large'));

  await app.sync();

  expect(await app.listAllMeals()).toMatchObject([
    { rejection: { code: 'invalid_photo' } },
  ]);
  expect(await app.services.photoFiles.list()).toEqual([photoPath]);
});

test('the photo of a draft is never removed', async () => {
  const app = await startWithPhotoMeal();
  const draft = defineAccountValue('draft', z.object({ photoPath: z.string() }));
  await app.session.store.getState().accountData?.storage.write(draft, { photoPath });

  await app.sync();

  expect(await app.services.photoFiles.list()).toEqual([photoPath]);
});
