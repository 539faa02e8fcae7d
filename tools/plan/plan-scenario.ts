import { threeDays } from '@entities/plan/day-frame';
import { prepareEvents } from '@entities/plan/events';
import { planDays, type DayPlan } from '@entities/plan/plan';
import { createStandInCalendar } from '@shared/lib/calendar/stand-in-calendar';
import { timeFormatter, type TimeFormatter } from '@shared/lib/time/format';
import { toMinute } from '@shared/lib/time/minutes';

import type { Scenario } from '@entities/scenario/schema';
import { seedOf } from '@entities/scenario/seed';

export interface ScenarioPlan {
    days: DayPlan[];
    skipped: number;
    formatTime: TimeFormatter;
}

/** Takes the screens' path: the calendar service, then the planner. */
export async function planScenario(scenario: Scenario): Promise<ScenarioPlan> {
    const { timeZone, nowMs, calendars, events: rows, hides } = seedOf(scenario);
    const now = toMinute(nowMs);
    const frames = threeDays(now, timeZone);
    const calendar = createStandInCalendar({ calendars, events: rows });
    const listed = await calendar.getEvents({
        calendarIds: calendars.map(({ id }) => id),
        start: frames[0].start,
        end: frames[2].end,
    });
    const { events, skipped } = prepareEvents(listed);
    const formatTime = timeFormatter(timeZone, true);
    return { days: planDays({ events, hides, dismissed: new Set(), frames, now, formatTime }), skipped, formatTime };
}
