import { StyleSheet } from 'react-native';

import { SPACE } from './theme';

export const layout = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: SPACE.sm },
    spread: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        flexWrap: 'wrap',
        columnGap: SPACE.sm,
    },
    stack: { gap: SPACE.sm },
    centered: { alignItems: 'center', justifyContent: 'center' },
    // The bottom padding keeps the last row clear of a toast and the home bar.
    page: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: 104, gap: SPACE.lg },
});
