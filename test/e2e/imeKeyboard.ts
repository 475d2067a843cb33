/** Simulates a keyboard that resends its whole word until the composition in `frame` ends. */
export async function createImeKeyboard(page, frame = page.mainFrame()) {
  const session = await page.context().newCDPSession(page);
  await frame.evaluate(() => {
    window.composedWord = '';
    document.addEventListener(
      'compositionend',
      () => (window.composedWord = ''),
    );
  });
  return {
    async composeText(letters) {
      for (const letter of letters) {
        const text = await frame.evaluate(
          value => (window.composedWord += value),
          letter,
        );
        await session.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
        await frame.evaluate(() => new Promise(requestAnimationFrame));
      }
    },
  };
}
