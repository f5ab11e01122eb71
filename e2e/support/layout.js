/** Resolves once no element has moved or faded for several frames, so transitions are over. */
function waitForStableLayout(page) {
    return page.evaluate(async () => {
        const REQUIRED_FRAME_COUNT = 6;
        const readStyles = () =>
            Array.from(
                document.querySelectorAll('[style]'),
                (element) => element.style.cssText,
            ).join();
        // A sheet slides in by a CSS animation, which changes no inline style. A spinner never ends.
        const isAnimating = () =>
            document
                .getAnimations()
                .some(
                    ({ effect, playState }) =>
                        playState === 'running' && effect.getTiming().iterations !== Infinity,
                );
        let previousStyles = null;
        let stableFrameCount = 0;
        while (stableFrameCount < REQUIRED_FRAME_COUNT) {
            await new Promise(requestAnimationFrame);
            const styles = readStyles();
            stableFrameCount =
                styles === previousStyles && !isAnimating() ? stableFrameCount + 1 : 0;
            previousStyles = styles;
        }
    });
}

/** Lists each text that extends past the window, each split word and each cut-off amount. */
function findLayoutDefects(page) {
    return page.evaluate(() => {
        const TOLERANCE = 1;
        const WORD_OR_AMOUNT = /[A-Za-z]+|[$€£¥₹][\d,.]+/g;
        const defects = [];
        if (document.documentElement.scrollWidth > window.innerWidth) {
            defects.push('the page scrolls horizontally');
        }

        function measureText(node, start, end) {
            const range = document.createRange();
            range.setStart(node, start);
            range.setEnd(node, end);
            return Array.from(range.getClientRects());
        }

        const walker = document.createTreeWalker(
            document.getElementById('root'),
            NodeFilter.SHOW_TEXT,
        );
        for (let node = walker.nextNode(); node; node = walker.nextNode()) {
            const element = node.parentElement;
            const isCovered = element.closest('[aria-hidden="true"]');
            if (isCovered || !element.checkVisibility({ opacityProperty: true })) {
                continue;
            }
            const box = element.getBoundingClientRect();
            if (box.left < -TOLERANCE || box.right > window.innerWidth + TOLERANCE) {
                defects.push(`outside the window: ${node.data}`);
            }
            for (const { 0: token, index } of node.data.matchAll(WORD_OR_AMOUNT)) {
                const lines = measureText(node, index, index + token.length);
                const isSplit = lines.some((line) => line.top !== lines[0].top);
                // A long name may end in an ellipsis, but an amount may not.
                const isCutOff =
                    /\d/.test(token) && lines.some((line) => line.right > box.right + TOLERANCE);
                if (isSplit || isCutOff) {
                    defects.push(`"${token}" is split or cut off: ${node.data}`);
                }
            }
        }
        return defects;
    });
}

module.exports = { findLayoutDefects, waitForStableLayout };
