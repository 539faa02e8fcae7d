import { put, type Change } from '@entities/agenda/saved';

/** A break that the user keeps is never called outdated. */
export const keepBreak =
    (ref: string): Change =>
    saved => {
        const link = saved.links[ref];
        return link ? put('links', { [ref]: { ...link, kept: true } })(saved) : saved;
    };
