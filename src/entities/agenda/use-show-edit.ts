import { useCallback } from 'react';

import { messageOf } from '@shared/lib/errors';
import { logFailure } from '@shared/lib/log';
import { useShowToast, type Toast } from '@shared/ui/toast';

import type { LocalEdit } from './local-edit';

export type ShowEdit = (
    edit: LocalEdit,
    undone: string,
    extra?: { action?: Toast['action']; failure?: string }
) => void;

/** Says what an edit did, with Undo, or that it couldn't be saved. `undone` is what Undo then says. */
export function useShowEdit(): ShowEdit {
    const show = useShowToast();
    return useCallback(
        ({ message, saving, undo }, undone, { action, failure = 'That couldn’t be saved.' } = {}) => {
            show({ message, action, undo: () => undo().then(() => undone) });
            saving.catch((error: unknown) => {
                logFailure('Saving an edit')(error);
                show({ message: `${failure} ${messageOf(error, 'Try again.')}`, isError: true });
            });
        },
        [show]
    );
}
