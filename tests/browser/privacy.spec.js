const { expect, test } = require('@playwright/test');

const { calendarTitles, storedText } = require('./support/preview');
const { tour } = require('./support/tour');

test('the whole journey asks only for the app’s own files, logs no error and stores no title', async ({
    page,
    context,
    baseURL,
}) => {
    const requests = [];
    const errors = [];
    context.on('request', request => requests.push(`${request.method()} ${request.url()}`));
    page.on('websocket', socket => requests.push(socket.url()));
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await tour(page, async () => undefined);

    expect(requests).toContain(`GET ${baseURL}`);
    expect(requests.filter(request => !request.startsWith(`GET ${baseURL}`))).toEqual([]);
    expect(errors).toEqual([]);
    const stored = (await storedText(page)).toLowerCase();
    expect(stored).toContain('titlehash');
    for (const field of ['calendareventid', 'correctedat', 'answeredat']) expect(stored).toContain(field);
    const names = [...(await calendarTitles(page)), 'Exchange', 'iCloud', 'Team holidays'];
    expect(names.filter(name => stored.includes(name.toLowerCase()))).toEqual([]);
});
