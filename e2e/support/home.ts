/** Picks an option from the sheet behind one of Home's two chips. */
async function pick(frame, chip, option) {
  await frame.getByRole('button', { name: chip }).click();
  await frame.getByRole('radio').getByText(option, { exact: true }).click();
}

export const chooseScope = (frame, name) => pick(frame, /^Brand or branch:/, name);
export const choosePeriod = (frame, name) => pick(frame, /^Period:/, name);
export const goBack = (frame) => frame.getByRole('button', { name: /^(Back|رجوع)$/ }).click();

/** Waits until the hero shows these takings, fresh from the server. */
export async function heroShowing(frame, takings) {
  const hero = frame.getByTestId('hero');
  await hero.getByTestId('hero-takings').getByText(takings, { exact: true }).waitFor();
  await hero.getByText(/^(Live|Sales received up to) /).waitFor();
  return hero;
}

/** The text on screen that is cut off or runs past the phone's edge, and any amount that is wrapped. */
export const spoiltText = (frame) =>
  frame.evaluate((screen) => {
    const edges = screen.getBoundingClientRect();
    const spoilt = (text) => {
      const range = text.ownerDocument.createRange();
      range.selectNodeContents(text);
      const { left, right } = range.getBoundingClientRect();
      const wrapped = /^[−+]?QAR\s[\d,.]+$/.test(text.textContent) && range.getClientRects().length > 1;
      return wrapped || text.scrollWidth > text.clientWidth + 1 || left < edges.left || right > edges.right;
    };
    return [...screen.querySelectorAll('div[dir=auto]')]
      .filter((text) => text.offsetWidth > 0 && text.textContent && spoilt(text))
      .map((text) => text.textContent);
  });
