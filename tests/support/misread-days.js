const hourly = (count, first) => Array.from({ length: count }, (_, index) => first + index);

/** Days that the spec's categories get wrong, and the one answer that puts each right. */
exports.MISREAD_DAYS = [
    {
        name: 'lunch between meetings',
        events: [
            ['Meeting', '10:00-12:00'],
            ['Lunch', '12:00-13:00'],
            ['Meeting', '13:00-15:00'],
        ],
        stake: 'It adds 35 points tomorrow.',
        answer: 'Personal',
        scores: [75, 40],
    },
    {
        name: 'a therapist’s sessions',
        events: hourly(8, 9).map(hour => [`${String.fromCharCode(56 + hour)}.K.`, `${hour}:00-${hour}:50`]),
        stake: 'Several count as admin. As meetings, they would add 34 points tomorrow.',
        answer: 'Meetings',
        scores: [33, 67],
    },
    {
        name: 'a day out of office',
        events: [['Out of office', '09:00-17:00']],
        stake: 'It adds 55 points tomorrow.',
        answer: 'Personal',
        scores: [55, 0],
    },
    {
        name: 'a home office label',
        events: [
            ['Home office', '08:00-18:00'],
            ['Meeting', '09:00-11:00'],
            ['Meeting', '14:00-15:00'],
        ],
        stake: 'It adds 50 points tomorrow.',
        answer: 'Just a label',
        scores: [80, 30],
        reset: 'Accept Breathing reset at 11:00',
    },
];
