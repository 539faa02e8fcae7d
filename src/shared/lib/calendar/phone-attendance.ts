import type { ExpoCalendar, ExpoCalendarAttendee, ExpoCalendarEvent } from 'expo-calendar';

import type { Attendance } from './calendar';

/** iOS gives a `mailto:` URL, Android an email address. */
const addressOf = (text: string | null | undefined): string => (text ?? '').toLowerCase().replace(/^mailto:/, '');

// Google names a shared calendar as the organizer of its events, and "unknownorganizer" for those that Gmail makes.
const isCalendarAddress = (address: string): boolean => /[@.]calendar\.google\.com$/.test(address);

const organizerOf = (native: ExpoCalendarEvent): string =>
    addressOf(native.organizer?.url ?? native.organizer?.name ?? native.organizerEmail);

/** Android doesn't mark the user among the guests. A shared calendar's owner is someone else, so the account decides. */
export function userAddressOf(calendar: ExpoCalendar, all: readonly ExpoCalendar[]): string {
    const account = addressOf(calendar.source?.name);
    if (account.includes('@')) return account;
    const primary = all.find(other => other.isPrimary && addressOf(other.source?.name) === account);
    return addressOf((primary ?? calendar).ownerAccount);
}

/** Only someone else's event can have been declined. */
export function isInvitation(native: ExpoCalendarEvent, user: string): boolean {
    const organizer = organizerOf(native);
    return organizer !== '' && organizer !== user && !native.organizer?.isCurrentUser;
}

export function readAttendance(native: ExpoCalendarEvent, guests: ExpoCalendarAttendee[], user: string): Attendance {
    const listed = guests.map(guest => ({ guest, address: addressOf(guest.email ?? guest.url ?? guest.name) }));
    const people = listed.filter(
        ({ guest, address }) => !/^(room|resource)$/.test(guest.type) && !isCalendarAddress(address)
    );
    const organizer = organizerOf(native);
    const organizerUnlisted =
        organizer !== '' &&
        !isCalendarAddress(organizer) &&
        !listed.some(
            ({ guest, address }) => address === organizer || (guest.isCurrentUser && native.organizer?.isCurrentUser)
        );
    const own = listed.find(({ guest, address }) => guest.isCurrentUser ?? (user !== '' && address === user));
    return { attendees: people.length + Number(organizerUnlisted), declined: own?.guest.status === 'declined' };
}
