import { DateTime } from 'luxon';

import { calendarApp, IS_IOS, USER } from './calendar-app';
import { settings } from './settings';

// The fields that expo-calendar's Swift and Kotlin code put on each object.

function dateText(time) {
    if (typeof time === 'string') return time;
    const zero = IS_IOS ? 48 : calendarApp.zeroDigit.charCodeAt(0);
    return new Date(time).toISOString().replace(/\d/g, digit => String.fromCharCode(zero + Number(digit)));
}

const localMidnight = utcMidnight =>
    DateTime.fromMillis(utcMidnight, { zone: 'utc' }).setZone(settings.timeZone, { keepLocalTime: true }).toMillis();

/** All-day events sit on UTC days on Android, and on local days that end at 23:59:59 on iOS. */
export const timesOf = ({ start, end, allDay }) =>
    allDay && IS_IOS ? { start: localMidnight(start), end: localMidnight(end) - 1000 } : { start, end };

export const guestFields = ({ email, status = 'accepted', type }) =>
    IS_IOS
        ? { name: null, url: `mailto:${email}`, status, type: type ?? 'person', isCurrentUser: /^me@/i.test(email) }
        : { name: null, email, status, type: type ? 'resource' : 'required' };

export function eventFields(row) {
    const { start, end } = timesOf(row);
    const common = {
        id: row.id,
        calendarId: row.calendarId,
        title: row.title,
        notes: row.notes,
        startDate: dateText(start),
        endDate: dateText(end),
        allDay: Boolean(row.allDay),
        availability: row.availability ?? null,
        recurrenceRule:
            row.repeats && !row.detached && (IS_IOS || !calendarApp.turkish) ? { frequency: 'daily' } : null,
    };
    return IS_IOS
        ? {
              ...common,
              timeZone: 'GMT',
              status: row.cancelled ? 'cancelled' : 'none',
              // A missing date is reported as the current time.
              creationDate: dateText(row.createdAt ?? Date.now()),
              lastModifiedDate: dateText(row.modifiedAt ?? Date.now()),
              originalStartDate: dateText(row.originalStart ?? start),
              isDetached: Boolean(row.detached),
              organizer: row.organizer ? guestFields({ email: row.organizer }) : null,
          }
        : {
              ...common,
              timeZone: 'UTC',
              status: row.cancelled ? 'canceled' : null,
              originalId: row.originalId ?? null,
              instanceId: Math.random(),
              organizerEmail: row.organizer ?? USER,
          };
}

export function calendarFields({ id, title, color, account, owner, writable, isPrimary, isVisible, isSynced }) {
    const common = { id, title, color, source: account && { name: account }, allowsModifications: writable };
    if (IS_IOS) return common;
    return {
        ...common,
        ownerAccount: owner ?? account,
        isPrimary: Boolean(isPrimary),
        isVisible: isVisible ?? true,
        isSynced: isSynced ?? true,
    };
}
