import { createHash } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { Simulation, type RandomInteger } from './Simulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);

function createRandomInteger(seed: number): RandomInteger {
  let drawCount = 0;
  return (limit) =>
    createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() % limit;
}

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`three devices converge without losing an edit (seed ${seed})`, async ({
    baseURL,
  }) => {
    const actual = await new Simulation(String(baseURL), createRandomInteger(seed)).run();

    expect(actual).toEqual([]);
  });
}
