/** Runs in the page. Lists what is cut off, broken mid-word, too small to tap, or without a name. */
function findLayoutFaults() {
    const faults = [];
    const scope = [...document.querySelectorAll('[aria-modal]')].pop() ?? document.body;
    const shown = selector => [...scope.querySelectorAll(selector)].filter(element => element.checkVisibility());
    const nameOf = element => (element.ariaLabel ?? element.textContent).slice(0, 40);

    for (const control of shown('[role=button], [role=tab], [role=checkbox], [role=switch], [role=radio]')) {
        if (control.offsetWidth < 44 || control.offsetHeight < 44) faults.push(`small: ${nameOf(control)}`);
        if (!nameOf(control)) faults.push(`unnamed: ${control.outerHTML.slice(0, 80)}`);
    }
    for (const text of shown('[dir=auto]')) {
        const box = text.getBoundingClientRect();
        const parent = (
            text.closest('[role=button], [role=tab], [role=checkbox], [role=radio]') ?? scope
        ).getBoundingClientRect();
        const outside = box.left < Math.max(0, parent.left) - 1 || box.right > Math.min(innerWidth, parent.right) + 1;
        if (outside || text.scrollWidth > text.clientWidth + 1) faults.push(`clipped: ${nameOf(text)}`);
        if (text.firstChild?.nodeType !== Node.TEXT_NODE) continue;
        for (const { 0: word, index } of text.firstChild.data.matchAll(/(?<!\S)[a-z]{2,14}(?=[.,]?(\s|$))/gi)) {
            const range = new Range();
            range.setStart(text.firstChild, index);
            range.setEnd(text.firstChild, index + word.length);
            if (new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1)
                faults.push(`split: ${word}`);
        }
    }
    return faults;
}

module.exports = { layoutFaults: page => page.evaluate(findLayoutFaults) };
