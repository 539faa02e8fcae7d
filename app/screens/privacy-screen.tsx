import type { ReactNode } from 'react';

import { useAgenda } from '@entities/agenda/agenda-context';
import { Button } from '@shared/ui/button';
import { Card } from '@shared/ui/card';
import { Page, Screen } from '@shared/ui/screen';
import { Text } from '@shared/ui/text';
import { useAttempt } from '@shared/ui/use-attempt';

// docs/privacy.md gives the same facts in more detail. Change both together.
const SECTIONS = [
    [
        'Nothing is collected',
        'The app has no server, account, analytics or advertising. It uses the network only to buy and confirm Pro, through your phone’s own store.',
    ],
    [
        'What it reads',
        'The next three days of the calendars that you choose, and of the calendar that takes your breaks. It also looks up breaks that you booked and events that you hid or corrected. Titles, notes and guests stay in memory.',
    ],
    [
        'What it keeps on this phone',
        'Your settings, with the names of the calendars that you chose. Ids, times and a fingerprint of the title for what you hide, correct or answer. Your breaks, dismissals and sessions, and whether you have Pro. A backup or a move to a new phone may copy these.',
    ],
    [
        'What it writes',
        'Only the breaks that you book, move or remove. They sync and are shared like any other event on their calendar. Your own events are never changed.',
    ],
    ['Reminders', 'Reminders are set on the phone, and only if you switch them on.'],
    [
        'Erasing it',
        'Reset Local Data in Settings erases everything but your subscription. You can withdraw calendar access in your phone’s settings at any time.',
    ],
];

export function PrivacyScreen(): ReactNode {
    const { openPrivacyPolicy } = useAgenda().services;
    const attempt = useAttempt();
    return (
        <Screen title="Privacy" leave="back">
            <Page>
                {SECTIONS.map(([heading, body]) => (
                    <Card key={heading}>
                        <Text variant="subtitle" headingLevel={2}>
                            {heading}
                        </Text>
                        <Text>{body}</Text>
                    </Card>
                ))}
                {openPrivacyPolicy && (
                    <Button
                        small
                        variant="ghost"
                        icon="ExternalLink"
                        label="Read It Online"
                        onPress={() => void attempt(openPrivacyPolicy(), 'The page couldn’t be opened.')}
                    />
                )}
            </Page>
        </Screen>
    );
}
