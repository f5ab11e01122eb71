const { expect } = require('@playwright/test');

/**
 * Counts the user's taps in the open page, and the fields that they type in, from now on. It
 * resolves to a function that reads `{tapCount, fieldCount}`.
 */
async function startTapCounter(page) {
    const counter = await page.evaluateHandle(() => {
        const state = { tapCount: 0, fields: new Set() };
        window.addEventListener('pointerdown', () => (state.tapCount += 1), true);
        window.addEventListener('input', ({ target }) => state.fields.add(target), true);
        return state;
    });
    return () =>
        counter.evaluate(({ tapCount, fields }) => ({ tapCount, fieldCount: fields.size }));
}

/** Types into the field called `name`, which must have the focus without a tap. */
async function typeInFocusedField(page, name, text) {
    await expect(page.getByRole('textbox', { name, exact: true })).toBeFocused();
    await page.keyboard.type(text);
}

module.exports = { startTapCounter, typeInFocusedField };
