import { isDeepStrictEqual } from 'node:util';

import { getWeightId, SINGLETON_ID } from '../../src/domain/ids';
import type { RecordType } from '../../src/store/journal/journalRecord';
import { findRecord, listEntries } from '../../src/store/journal/partitions';
import { buildFavorite, buildMeal } from '../../src/testing/recordBuilders';
import { EditLog, getEntryKey, readMarker } from './EditLog';
import { DAY_MS, reliableTransport, syncInOrder, TestDevice } from './TestDevice';

const STEP_COUNT = 120;
const DATES = ['2024-12-31', '2025-01-01', '2025-01-31', '2025-02-01'];
const CLOCK_SKEWS_MS = [0, 0, -DAY_MS, -120_000, 120_000, DAY_MS, 3 * DAY_MS];

/** Returns an integer from 0 to `limit - 1`. */
export type RandomInteger = (limit: number) => number;

/** Three devices on one account edit a few records while everything around them fails. */
export class Simulation {
  private readonly devices: TestDevice[];
  private readonly offlineDevices = new Set<TestDevice>();
  private readonly log = new EditLog();
  /** Copies of earlier pushes that the network delivers late. */
  private readonly delayedPushes: (() => Promise<unknown>)[] = [];
  private editCount = 0;

  constructor(
    apiUrl: string,
    private readonly getRandomInteger: RandomInteger,
  ) {
    this.devices = Array.from({ length: 3 }, () => new TestDevice(apiUrl));
  }

  /** Resolves to the violated invariants. */
  async run(): Promise<string[]> {
    let email: string | undefined;
    for (const device of this.devices) {
      if (email) await device.signIn(email);
      else email = await device.signUp();
      await device.sync();
      device.transport = (route, send) => this.sendUnreliably(device, route, send);
    }

    for (let step = 0; step < STEP_COUNT; step++)
      await this.runStep(this.pick(this.devices));

    for (const device of this.devices) device.transport = reliableTransport;
    await Promise.all(this.delayedPushes.map((send) => send()));
    await syncInOrder(...this.devices, ...this.devices);
    for (const device of this.devices) await device.restart();
    return this.findViolations();
  }

  private pick<Value>(values: readonly Value[]): Value {
    return values[this.getRandomInteger(values.length)] as Value;
  }

  private async runStep(device: TestDevice): Promise<void> {
    const draw = this.getRandomInteger(100);
    if (draw < 40) await this.editRecord(device);
    else if (draw < 70) await syncIgnoringFaults(device);
    else if (draw < 76) await Promise.all(this.devices.map(syncIgnoringFaults));
    else if (draw < 88) await this.killDuringWrites(device);
    else if (draw < 92) await this.delayedPushes.shift()?.();
    else if (draw < 97) device.clockSkewMs = this.pick(CLOCK_SKEWS_MS);
    else if (!this.offlineDevices.delete(device)) this.offlineDevices.add(device);
  }

  private async killDuringWrites(device: TestDevice): Promise<void> {
    device.storage.faults.remainingWriteCount = this.getRandomInteger(4);
    if (this.getRandomInteger(2) === 0) await this.editRecord(device);
    else await syncIgnoringFaults(device);
    await device.restart();
  }

  private async sendUnreliably<Response>(
    device: TestDevice,
    route: string,
    send: () => Promise<Response>,
  ): Promise<Response | 'lost'> {
    const draw = this.getRandomInteger(100);
    if (this.offlineDevices.has(device) || draw < 8) return 'lost';
    if (draw < 16) await send();
    const response = await send();
    if (route === 'POST /sync' && this.getRandomInteger(5) === 0)
      this.delayedPushes.push(send);
    if (this.getRandomInteger(4) === 0) await this.editRecord(device);
    return draw < 86 ? response : 'lost';
  }

  private chooseEdit({ actions }: TestDevice) {
    const number = 25 + ++this.editCount;
    const marker = String(number);
    const id = `00000000-0000-4000-8000-00000000000${this.getRandomInteger(8)}`;
    const date = this.pick(DATES);
    const weightId = getWeightId(date);
    const meal = buildMeal({ id, localDate: date, sourceText: marker });
    const saveMeal = ['meals', id, marker, () => actions.saveMeal(meal)] as const;
    return this.pick<readonly [RecordType, string, string, () => Promise<void>]>([
      saveMeal,
      saveMeal,
      saveMeal,
      ['meals', id, 'deleted', () => actions.deleteMeal(id)],
      [
        'favorites',
        id,
        marker,
        () => actions.saveFavorite(buildFavorite({ id, name: marker })),
      ],
      ['favorites', id, 'deleted', () => actions.deleteFavorite(id)],
      ['weights', weightId, marker, () => actions.saveWeight({ date, kg: number })],
      ['weights', weightId, 'deleted', () => actions.deleteWeight(date)],
      [
        'targets',
        SINGLETON_ID,
        marker,
        () => actions.saveTargets({ kcal: number, source: 'manual' }),
      ],
    ]);
  }

  private async editRecord(device: TestDevice): Promise<void> {
    const [type, id, marker, save] = this.chooseEdit(device);
    const previous = findRecord(device.state.partitions, type, id);
    if (marker === 'deleted' && (!previous || previous.deletedAt)) return;

    const isSaved = await save().then(() => true, ignoreSimulatedFault);
    const record = findRecord(device.state.partitions, type, id);
    const replacedMarker = previous && readMarker({ type, record: previous });
    this.log.addEdit(
      `${type}/${id}`,
      { marker, replacedMarker, isSaved },
      isSaved ? record?.updatedAt : undefined,
    );
  }

  private findViolations(): string[] {
    const journals = this.devices.map((device) => listEntries(device.state.partitions));
    const markerMaps = journals.map(
      (entries) =>
        new Map(entries.map((entry) => [getEntryKey(entry), readMarker(entry)])),
    );
    return journals.flatMap((entries, index) => {
      const markers = markerMaps[index] ?? new Map<string, string>();
      const violations = this.log.findLostEdits(markers);
      if (markers.size !== entries.length) violations.push('a record is duplicated');
      if (!isDeepStrictEqual(markers, markerMaps[0]))
        violations.push('differs from device 0');
      if (entries.some(({ record }) => record.syncState !== 'synced')) {
        violations.push('a record is not synced');
      }
      return violations.map((violation) => `device ${index}: ${violation}`);
    });
  }
}

function ignoreSimulatedFault(error: unknown): false {
  if (error instanceof Error && /^simulated|^Network Error$/.test(error.message))
    return false;
  throw error;
}

function syncIgnoringFaults(device: TestDevice): Promise<unknown> {
  return device.sync().catch(ignoreSimulatedFault);
}
