import * as fc from 'fast-check';

import { newPhone } from '../support/device';
import { ACTIONS, createWorld, FAULTS, takeStep } from '../support/model';

const STEPS = Number(process.env.MODEL_STEPS ?? 1000);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);

const fault = fc.record({
    call: fc.integer({ min: 1, max: 20 }),
    kind: fc.constantFrom(...FAULTS),
});
const number = fc.noBias(fc.nat(9999));
const step = fc.record({
    action: fc.noBias(fc.constantFrom(...ACTIONS)),
    a: number,
    b: number,
    fault: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, { arbitrary: fault, weight: 1 }),
});

test(`${STEPS} random steps keep the feed, scores, breaks and reminders true to the calendar`, async () => {
    let taken = 0;
    const property = fc.asyncProperty(fc.noBias(fc.array(step, { maxLength: 100, size: 'max' })), async steps => {
        await newPhone();
        const world = await createWorld();
        for (const next of steps) await takeStep(world, next);
        taken += steps.length;
    });
    for (let seed = FIRST_SEED; taken < STEPS; seed++)
        await fc.assert(property, { seed, numRuns: 1, endOnFailure: !process.env.MODEL_SHRINK });
    expect(taken).toBeGreaterThanOrEqual(STEPS);
}, 1_800_000);
