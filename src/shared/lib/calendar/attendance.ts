import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';

import type { Attendance } from './calendar';

export interface Guest {
    email?: string;
    url?: string;
    name?: string;
    type: string;
    status: string;
    isCurrentUser?: boolean;
}

type Organized = Pick<ExpoCalendarEvent, 'organizer' | 'organizerEmail'>;

/** iOS gives a `mailto:` URL, Android an email address. */
const addressOf = (text: string | null | undefined): string => (text ?? '').toLowerCase().replace(/^mailto:/, '');

// Google names a shared calendar as the organizer of its events, and "unknownorganizer" for those that Gmail makes.
const isCalendarAddress = (address: string): boolean => /[@.]calendar\.google\.com$/.test(address);

const organizerOf = (event: Organized): string =>
    addressOf(event.organizer?.url ?? event.organizer?.name ?? event.organizerEmail);

/** Android doesn't mark the user among the guests. A shared calendar's owner is someone else, so the account decides. */
export function userAddressOf(calendar: ExpoCalendar, all: readonly ExpoCalendar[]): string {
    const account = addressOf(calendar.source?.name);
    if (account.includes('@')) return account;
    const primary = all.find(other => other.isPrimary && addressOf(other.source?.name) === account);
    return addressOf((primary ?? calendar).ownerAccount);
}

/** Only someone else's event can have been declined. */
export function isInvitation(event: Organized, user: string): boolean {
    const organizer = organizerOf(event);
    return organizer !== '' && organizer !== user && !event.organizer?.isCurrentUser;
}

export function readAttendance(event: Organized, guests: Guest[], user: string): Attendance {
    const listed = guests.map(guest => ({ guest, address: addressOf(guest.email ?? guest.url ?? guest.name) }));
    const people = listed.filter(
        ({ guest, address }) => !/^(room|resource)$/.test(guest.type) && !isCalendarAddress(address)
    );
    const organizer = organizerOf(event);
    const organizerUnlisted =
        organizer !== '' &&
        !isCalendarAddress(organizer) &&
        !listed.some(
            ({ guest, address }) => address === organizer || (guest.isCurrentUser && event.organizer?.isCurrentUser)
        );
    const own = listed.find(({ guest, address }) => guest.isCurrentUser ?? (user !== '' && address === user));
    return { attendees: people.length + Number(organizerUnlisted), declined: own?.guest.status === 'declined' };
}
