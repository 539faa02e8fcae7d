import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAgenda, useAgendaState } from '@entities/agenda/agenda-context';
import { selectQuestion } from '@entities/agenda/plan-selectors';
import { useShowEdit } from '@entities/agenda/use-show-edit';
import type { IsoDate } from '@shared/lib/time/minutes';
import { Button } from '@shared/ui/button';
import { usePaper } from '@shared/ui/card';
import { layout } from '@shared/ui/layout';
import { Text } from '@shared/ui/text';
import { SPACE } from '@shared/ui/theme';

import { answersTo, describeQuestion } from './answer';

/** The one question worth asking, if there is one. With `date`, only if it is about that day. */
export function QuestionCard({ date }: { date?: IsoDate }): ReactNode {
    const agenda = useAgenda();
    const showEdit = useShowEdit();
    const paper = usePaper('tile');
    const question = useAgendaState(selectQuestion);
    const ask = useAgendaState(state => question && describeQuestion(question, state).ask);
    const stake = useAgendaState(state => question && describeQuestion(question, state).stake);
    if (!question || (date && question.date !== date)) return null;
    return (
        <View testID="question" style={paper}>
            <View accessible>
                <Text variant="strong">{ask}</Text>
                <Text variant="caption" tone="secondary">
                    {stake}
                </Text>
            </View>
            <View style={layout.wrap}>
                {answersTo(question).map(({ label, give }) => (
                    <Button
                        key={label}
                        small
                        variant="outline"
                        label={label}
                        style={styles.answer}
                        onPress={() => showEdit(give(agenda), 'Your answer is taken back.')}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, paddingHorizontal: SPACE.md } });
