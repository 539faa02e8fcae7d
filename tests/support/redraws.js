import { screen } from '@testing-library/react-native';

/** On covered screens too. */
export const drawnTexts = () => screen.getAllByText(/./, { includeHiddenElements: true });

/** The words of those `texts` that React draws again during `work`. A redrawn element gets new props. */
export async function redrawnAmong(texts, work) {
    const before = texts.map(({ props }) => props);
    await work();
    const kept = new Set(drawnTexts().map(({ props }) => props));
    return before.filter(props => !kept.has(props)).map(({ children }) => String(children));
}
