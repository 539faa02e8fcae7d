// Each pattern reads a normalized title.
// Unlike \b, these edges keep accented words whole ("Calló") and split on underscores ("team_sync").
const WORD_START = '(?<![a-z0-9\u00c0-\u024f])';
const WORD_END = '(?![a-z0-9\u00c0-\u024f])';
const JOIN = '[\\s\u2010\u2011-]+';

/** A space in the pattern stands for spaces or a hyphen. */
const word = (pattern: string): string => `${WORD_START}(?:${pattern.replace(/ /g, JOIN)})${WORD_END}`;

export const NEGATIONS = new RegExp(
    [
        word('no (?:meeting|call)s?|keine (?:meeting|call)s|meeting free'),
        `${WORD_START}meetingfrei`,
        `${word('on call')}(?!\\s+with${WORD_END})`,
    ].join('|'),
    'g'
);
export const MEETING_WORDS = new RegExp(`meeting|${word('(?:call|sync)(?:s|ing|ed)?|syncup')}|(?<!\\d:?)1:1(?!:?\\d)`);
export const FOCUS_WORDS = new RegExp(`${WORD_START}focus|${word('deep work|write(?:s|up)?')}`);
/** A quick first look, which spares most titles the three patterns above. */
export const ANY_KEYWORD = /meeting|call|sync|1:1|focus|deep|write/;

export const TIME_OFF_WORDS = new RegExp(
    word(
        'breakfast|lunch|dinner|out of office|ooo|pto|vacation|holiday|annual leave|day off|sick|sleep|nap|gym|yoga|workout|commute|school run|dentist'
    )
);
export const WORKPLACE_WORDS = new RegExp(word('home office|wfh|working from home|working hours|in office'));
