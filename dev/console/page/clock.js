import { sendRequest, startPolling } from './devApi.js';
import { createHandler, getElement } from './dom.js';

const timeFormat = new Intl.DateTimeFormat('en', { dateStyle: 'full', timeStyle: 'short' });

export function setUpClock() {
  startPolling(() => sendRequest('GET', '/clock'), renderTime);
  for (const button of getElement('clock-steps').children) {
    button.onclick = createHandler(async () =>
      renderTime(await advanceClock(Number(button.value))),
    );
  }
}

function advanceClock(advanceSeconds) {
  return sendRequest('POST', '/clock', { advanceSeconds });
}

function renderTime({ now }) {
  const time = timeFormat.format(new Date(now));
  getElement('server-time').textContent =
    `${time}. It moves only forward, until the data is reset.`;
}
