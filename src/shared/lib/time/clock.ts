export interface Clock {
    /** Milliseconds since 1970, by the phone's own setting. */
    now(): number;
    /** Milliseconds from an arbitrary start; setting the phone's clock doesn't move it. */
    uptime(): number;
    timeZone(): string;
    uses24Hour(): boolean;
}
