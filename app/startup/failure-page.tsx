import { useState, type ReactNode } from 'react';

import { messageOf } from '@shared/lib/errors';
import { Button } from '@shared/ui/button';
import { MessageCard } from '@shared/ui/message-card';
import { Page } from '@shared/ui/screen';
import { ConfirmSheet } from '@shared/ui/sheet';
import { Text } from '@shared/ui/text';
import { usePalette } from '@shared/ui/theme';

interface Props {
    error: unknown;
    onRetry(): void;
    /** Offered only for damaged data, and only after a second question. */
    onErase?(): void;
}

export function FailurePage({ error, onRetry, onErase }: Props): ReactNode {
    const [confirming, setConfirming] = useState(false);
    return (
        <Page
            style={{ backgroundColor: usePalette().background }}
            contentContainerStyle={{ justifyContent: 'center', paddingTop: 64 }}
        >
            <Text variant="title" center headingLevel={1}>
                one moment.
            </Text>
            <MessageCard
                icon="TriangleAlert"
                title="The app couldn’t go on"
                message={messageOf(error, 'Something went wrong. Your calendar and saved data are unchanged.')}
            >
                <Button label="Try Again" onPress={onRetry} />
                {onErase && <Button variant="ghost" label="Erase and Start Over" onPress={() => setConfirming(true)} />}
            </MessageCard>
            {confirming && onErase && (
                <ConfirmSheet
                    title="Erase saved data?"
                    message="Your calendar choices, hidden events and session history will be lost. Your calendar and your subscription stay as they are."
                    confirmLabel="Erase"
                    onConfirm={onErase}
                    onClose={() => setConfirming(false)}
                />
            )}
        </Page>
    );
}
