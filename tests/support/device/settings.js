/** The phone's own settings, and what the user felt or was shown outside the app. */
export const settings = {
    reset() {
        Object.assign(settings, { timeZone: 'Europe/London', uses24Hour: true, pulses: [], keptAwake: new Set() });
    },
};

const ExpoLocalization = {
    getLocales: () => [],
    getCalendars: () => [{ timeZone: settings.timeZone, uses24hourClock: settings.uses24Hour }],
};

const ExpoHaptics = { impactAsync: async style => void settings.pulses.push({ style, at: Date.now() }) };

const ExpoKeepAwake = {
    activate: async tag => void settings.keptAwake.add(tag),
    deactivate: async tag => void settings.keptAwake.delete(tag),
};

export const systemModules = { ExpoLocalization, ExpoHaptics, ExpoKeepAwake };
