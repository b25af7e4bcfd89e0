/* Observers run inside the page, so their times exclude the test runner's latency. */

/** Records each microphone stream that the page opens. Call it before capture starts. */
export async function observeMicrophone(page) {
  const captures = await page.evaluateHandle(() => {
    const records = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(
      navigator.mediaDevices,
    );
    navigator.mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      records.push({stream, startTimeMs: performance.now()});
      return stream;
    };
    return records;
  });
  return {
    isOn: () =>
      captures.evaluate(records => records.some(({stream}) => stream.active)),
    getStartTimeMs: () =>
      captures.evaluate(records => records.at(-1).startTimeMs),
  };
}

/** Records each change of the app's text, with its time. */
export async function observeScreen(page) {
  const views = await page.evaluateHandle(() => {
    const app = document.getElementById('app');
    const records = [];
    new MutationObserver(() =>
      records.push({
        timeMs: performance.now(),
        text: app.textContent,
        bpm: Number(app.querySelector('[data-testid=bpm-number]')?.textContent),
      }),
    ).observe(app, {subtree: true, childList: true, characterData: true});
    return records;
  });
  return {getViews: () => views.jsonValue()};
}
