import { cycleSeconds, totalSeconds, type Phase, type TrainingSession } from './sessions';

const SMALLEST_SHAPE = 0.55;

export interface Position {
    phase: Phase;
    /** Counts phases from the start of the session, so it changes even when the label doesn't. */
    step: number;
    cycle: number;
    phaseSecondsLeft: number;
    secondsLeft: number;
    /** The shape's size when this phase ends. */
    targetScale: number;
}

/** The shape grows evenly over all of a cycle's growing seconds, and shrinks likewise. */
function scaleAfter(phases: Phase[], index: number): number {
    const share = (motion: Phase['motion']): number => {
        const seconds = (list: Phase[]): number =>
            list.reduce((sum, phase) => sum + (phase.motion === motion ? phase.seconds : 0), 0);
        return seconds(phases.slice(0, index + 1)) / (seconds(phases) || 1);
    };
    const start = startScale(phases) === 1 ? 1 : 0;
    return SMALLEST_SHAPE + (1 - SMALLEST_SHAPE) * (start + share('grow') - share('shrink'));
}

export const startScale = (phases: Phase[]): number => (phases[0]?.motion === 'shrink' ? 1 : SMALLEST_SHAPE);

/** Where the session stands after `seconds` whole seconds; null once its last cycle is complete. */
export function positionAt(session: TrainingSession, seconds: number): Position | null {
    const secondsLeft = totalSeconds(session) - seconds;
    if (secondsLeft <= 0) return null;
    const { phases } = session;
    const cycle = Math.floor(seconds / cycleSeconds(session));
    let intoPhase = seconds % cycleSeconds(session);
    let index = 0;
    while (intoPhase >= phases[index]!.seconds) intoPhase -= phases[index++]!.seconds;
    const phase = phases[index]!;
    return {
        phase,
        step: cycle * phases.length + index,
        cycle: cycle + 1,
        phaseSecondsLeft: phase.seconds - intoPhase,
        secondsLeft,
        targetScale: scaleAfter(phases, index),
    };
}
