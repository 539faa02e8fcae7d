/** Tests take place from Tuesday 9 February 2027, when London keeps UTC. `day` counts from that date. */
export function at(clock, day = 0) {
    const [hour, minute] = clock.split(':').map(Number);
    return Date.UTC(2027, 1, 9 + day, hour, minute);
}

export const minuteAt = (clock, day) => at(clock, day) / 60_000;

/** '09:00-10:30', in milliseconds. */
export function during(range, day) {
    const [start, end] = range.split('-').map(clock => at(clock, day));
    return { start, end };
}

export const clockOf = minute => new Date(minute * 60_000).toISOString().slice(11, 16);
