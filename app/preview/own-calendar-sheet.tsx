import { useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import { formatFullDate } from '@shared/lib/time/format';
import { Button } from '@shared/ui/button';
import { usePaper } from '@shared/ui/card';
import { Field } from '@shared/ui/field';
import { FONTS } from '@shared/ui/fonts';
import { ListGroup, ListRow } from '@shared/ui/list';
import { Notice } from '@shared/ui/notice';
import { Sheet } from '@shared/ui/sheet';
import { Text } from '@shared/ui/text';
import { BROWSER_TEXT_SCALE } from '@shared/ui/text-scale';
import { usePalette } from '@shared/ui/theme';
import { errorToast } from '@shared/ui/toast';
import { useOneAtATime } from '@shared/ui/use-one-at-a-time';
import { useInlineMessage } from '@shared/ui/use-inline-message';

import { NOTHING_AHEAD } from '../../tools/ics/busy-days';
import { isAddress } from '../../tools/ics/export-seed';
import type { Seed } from '../../tools/scenario/seed';
import { loadExports, type LoadedExports } from './load-exports';
import { pickFiles } from './pick-files';

const ADDRESS_LABEL = 'Your address, to spot declines (optional)';

export function OwnCalendarSheet({ onLoad, onClose }: { onLoad(seed: Seed): void; onClose(): void }): ReactNode {
    const [me, setMe] = useState('');
    const [addressError, setAddressError] = useState<string>();
    const [busyDays, setBusyDays] = useState<LoadedExports['busyDays']>(null);
    const [notice, say] = useInlineMessage();
    const [busy, startTask] = useOneAtATime();
    const input = [
        usePaper(),
        { color: usePalette().text, fontFamily: FONTS.regular, fontSize: 16 * BROWSER_TEXT_SCALE },
    ];

    async function load(files: File[]): Promise<void> {
        say(null);
        setBusyDays(null);
        const loaded = await loadExports(files, me.trim());
        if (loaded.seed) return onLoad(loaded.seed);
        say({
            message:
                NOTHING_AHEAD +
                (loaded.busyDays
                    ? ` Its ${loaded.busyDays.which} busy days begin on ${formatFullDate(loaded.busyDays.date)}.`
                    : ''),
        });
        setBusyDays(loaded.busyDays);
    }

    function choose(): void {
        const isUsable = me.trim() === '' || isAddress(me);
        setAddressError(isUsable ? undefined : 'Give a whole email address, or leave this empty.');
        if (isUsable)
            pickFiles({ accept: '.ics', multiple: true }, files =>
                startTask(() => load(files).catch((error: unknown) => say(errorToast(error))))
            );
    }

    const footer = (
        <>
            {notice && <Notice tone={notice.isError ? 'error' : 'tint'} message={notice.message} />}
            {busyDays && <Button label="Show Those Days" onPress={() => onLoad(busyDays.seed)} />}
            <Button variant={busyDays ? 'outline' : 'primary'} label="Choose .ics Files" busy={busy} onPress={choose} />
        </>
    );
    return (
        <Sheet title="Try your own calendar" onClose={onClose} footer={footer}>
            <Text variant="caption" tone="secondary" center>
                Each export becomes a calendar. The files never leave this browser, and are forgotten when you close or
                reload the tab.
            </Text>
            <ListGroup label="Where to export">
                <ListRow title="Google Calendar" detail="Settings, Import & export. Unpack the zip." />
                <ListRow title="Apple Calendar" detail="On a Mac: File, Export" />
                <ListRow title="Outlook" detail="File, Save Calendar, with full details" />
            </ListGroup>
            <Field label={ADDRESS_LABEL} error={addressError}>
                <TextInput
                    aria-label={ADDRESS_LABEL}
                    inputMode="email"
                    autoComplete="off"
                    value={me}
                    onChangeText={setMe}
                    style={input}
                />
            </Field>
        </Sheet>
    );
}
