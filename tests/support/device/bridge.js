/** Every call to the fake calendar and database passes through here, to be counted or made to fail. */
export const bridge = {
    calls: [],
    /**
     * Given a call's name and number, may answer `refuse`, `lose-answer` (it takes effect, then rejects), `die`,
     * `hang` (it never answers) or `late` (it takes effect and answers only at `landLateCalls`).
     */
    fault: null,
    /** After `die`, nothing gets through until the next launch. */
    dead: false,
    /** How long each call takes. */
    latencyMs: 0,
    lateCalls: [],

    reset() {
        Object.assign(bridge, { calls: [], fault: null, dead: false, latencyMs: 0, lateCalls: [] });
    },

    landLateCalls: () => bridge.lateCalls.splice(0).forEach(land => land()),

    count: name => bridge.calls.filter(call => call === name).length,
    failEvery(name, kind = 'refuse') {
        bridge.fault = call => call === name && kind;
    },
    failNth(name, nth, kind = 'refuse') {
        const target = bridge.count(name) + nth;
        bridge.fault = call => call === name && bridge.count(name) === target && kind;
    },
};

export const codedError = code => Object.assign(new Error(code), { code });

export const bridged =
    (name, work) =>
    async (...args) => {
        bridge.calls.push(name);
        const fault = bridge.fault?.(name, bridge.calls.length);
        if (fault === 'hang' || fault === 'late')
            await new Promise(land => fault === 'late' && bridge.lateCalls.push(land));
        if (bridge.latencyMs > 0) await new Promise(resolve => setTimeout(resolve, bridge.latencyMs));
        if (fault === 'die') bridge.dead = true;
        if (bridge.dead || fault === 'refuse') throw codedError('ERR_INJECTED');
        const answer = await work(...args);
        if (fault === 'lose-answer') throw codedError('ERR_INJECTED');
        return answer;
    };
