import { screen } from '@testing-library/react-native';

import { calendarApp } from '../../support/device';
import { MISREAD_DAYS } from '../../support/misread-days';
import {
    button,
    openTab,
    press,
    restart,
    setAppState,
    start,
    startFree,
    startPro,
    tap,
    text,
} from '../../support/screens';
import { during } from '../../support/times';

test.each(MISREAD_DAYS)(
    'one answer puts right $name, for good',
    async ({ events, stake, answer, scores: [from, to], reset }) => {
        for (const [title, range] of events) calendarApp.add(title, range, { day: 1 });
        await startPro();
        expect(text(stake)).toBeOnTheScreen();
        await press(answer);
        expect(text(new RegExp(`Score ${from} → ${to}\\.$`))).toBeOnTheScreen();
        await restart();
        expect(screen.queryByTestId('question')).toBeNull();
        await press(new RegExp(`^Tomorrow: \\w+ load, score ${to} `));
        if (reset) expect(button(reset)).toBeOnTheScreen();
    }
);

test('the question shows on its own day only', async () => {
    calendarApp.add('Lunch', '12:00-14:00', { day: 1 });
    await startPro();
    await press(/^Today:/);
    expect(button('Personal')).toBeNull();
    await press('Back', /^Tomorrow:/);
    expect(button('Personal')).toBeOnTheScreen();
});

test('a correction is made in the sheet, explained there, undone, and removed in Settings', async () => {
    calendarApp.addSeries('Slot', '09:00-10:00', [0, 1]);
    await startPro();
    async function correct() {
        await press(/^Slot,/);
        await tap('radio', 'All repeats');
        await tap('radio', 'Meeting');
    }
    await press(/^Today:/);
    await correct();
    expect(text('All repeats now count as a meeting. Score 5 → 10.')).toBeOnTheScreen();
    await press('Undo');
    expect(button(/^Slot,.* admin/)).toBeOnTheScreen();
    await correct();
    await press(/^Slot,/);
    expect(text('Meeting. You set this for all repeats.')).toBeOnTheScreen();
    await press('Close', 'Back');
    await openTab('Settings');
    await press('Corrections', 'Remove Slot', 'Back');
    await openTab('Today');
    expect(button(/^Tomorrow: light load, score 5 /)).toBeOnTheScreen();
});

test('the sheet keeps up with its event, and offers nothing for a deleted one', async () => {
    const row = calendarApp.add('Dentist', '09:00-10:00');
    await startPro();
    await press(/^Today:/, /^Dentist,/);
    calendarApp.edit(row, during('11:00-12:00'));
    await setAppState('active');
    expect(text(/^Today, 11:00–12:00/)).toBeOnTheScreen();
    calendarApp.remove(row);
    await setAppState('active');
    expect(text(/has been moved or deleted in your calendar/)).toBeOnTheScreen();
    expect(button('Hide')).toBeNull();
});

test('a free user can say what a calendar counts as', async () => {
    calendarApp.add('Call', '09:00-12:00');
    await startFree();
    await openTab('Settings');
    await press(/^Calendars/, 'Counts as: Automatic, for Work');
    await tap('radio', /^Personal/);
    await press('Back');
    await openTab('Today');
    expect(button(/^Today: light load, score 0 .* 1 event/)).toBeOnTheScreen();
});

test('onboarding doesn’t ask what a calendar counts as', async () => {
    await start();
    await press('Next', 'Next', 'Continue');
    expect(screen.getByRole('switch', { name: /^Work/ })).toBeChecked();
    expect(button(/^Counts as/)).toBeNull();
});
