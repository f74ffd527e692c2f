/** Returns a function that resolves with the number of taps since this call. */
export async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
