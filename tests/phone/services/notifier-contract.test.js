import { AndroidImportance } from 'expo-notifications';

import { createPhoneServices } from '@app/services/phone-services';
import { TimeoutError } from '@shared/lib/deadline';
import { createStandInNotifier } from '@shared/lib/notifier/stand-in-notifier';

import { withTimePassing } from '../../support/agenda';
import { IS_IOS, notificationCenter } from '../../support/device';
import { at, minuteAt } from '../../support/times';

const REMINDER = { id: 'a', at: minuteAt('11:55'), title: 'Box breathing', body: 'Starts at 12:00', sessionId: 'box' };

const phone = () => ({
    notifier: createPhoneServices().notifier,
    willPermit: yes => (notificationCenter.answer = yes ? 'granted' : 'denied'),
    fail: () => (notificationCenter.failing = true),
    hang: () => (notificationCenter.hanging = true),
    tap: ({ id }) => notificationCenter.tap(id),
});

function standIn() {
    const notifier = createStandInNotifier({});
    const { set } = notifier.state;
    return {
        notifier,
        willPermit: willPermit => set({ willPermit }),
        fail: () => set({ failing: true }),
        hang: () => set({ delayMs: 60_000 }),
        tap: tapped => set({ tapped }),
    };
}

describe.each([
    ['the phone notifier', phone],
    ['the stand-in notifier', standIn],
])('%s', (_, create) => {
    test.each([true, false])('has permission only once the user allows it (%s)', async allowed => {
        const { notifier, willPermit } = create();
        willPermit(allowed);
        expect(await notifier.hasPermission()).toBe(false);
        expect(await notifier.requestPermission()).toBe(allowed);
        expect(await notifier.hasPermission()).toBe(allowed);
    });

    test('reads reminders back, replaces by id and cancels', async () => {
        const { notifier } = create();
        const moved = { ...REMINDER, at: minuteAt('13:55') };
        const other = { ...REMINDER, id: 'b', sessionId: null };
        for (const reminder of [REMINDER, moved, other]) await notifier.schedule(reminder);
        expect(await notifier.scheduled()).toEqual([moved, other]);
        await notifier.cancel('a');
        await notifier.cancel('unknown');
        expect(await notifier.scheduled()).toEqual([other]);
    });

    test('rejects when scheduling fails', async () => {
        const { notifier, fail } = create();
        fail();
        await expect(notifier.schedule(REMINDER)).rejects.toThrow();
    });

    test('gives up on a call that never answers', async () => {
        const { notifier, hang } = create();
        hang();
        await expect(withTimePassing(notifier.schedule(REMINDER))).rejects.toThrow(TimeoutError);
    });

    test('reports each tap once, the one that launched the app included', async () => {
        const { notifier, tap } = create();
        const heard = [];
        await notifier.schedule(REMINDER);
        tap(REMINDER);
        notifier.onTap(id => heard.push(id))();
        const stop = notifier.onTap(id => heard.push(id));
        expect(heard).toEqual(['box']);
        tap(REMINDER);
        stop();
        tap(REMINDER);
        expect(heard).toEqual(['box', 'box']);
    });
});

test('the phone is given a dated trigger, on a channel that pops up, in place of version 1’s quiet one', async () => {
    if (!IS_IOS) notificationCenter.channels.set('reminders', AndroidImportance.DEFAULT);
    await phone().notifier.schedule(REMINDER);
    const { trigger } = notificationCenter.pending.get('a');
    expect(trigger).toMatchObject({ type: 'date', timestamp: at('11:55') });
    expect([...notificationCenter.channels]).toEqual(IS_IOS ? [] : [[trigger.channelId, AndroidImportance.HIGH]]);
    expect(notificationCenter.firedEarly).toEqual([]);
});
