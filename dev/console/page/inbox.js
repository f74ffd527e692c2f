import { sendRequest, startPolling } from './devApi.js';
import {
  createCaption,
  createCopyButton,
  createElement,
  createEmptyItem,
  getElement,
} from './dom.js';

// A sign-in code or an invitation code, on a line of its own.
const CODE_LINE = /^(\d{6}|[A-Z\d]{4}-[A-Z\d]{4})$/m;

export function setUpInbox() {
  startPolling(() => sendRequest('GET', '/emails'), renderEmails);
}

function renderEmails({ emails }) {
  const list = getElement('emails');
  list.replaceChildren(...emails.map(createEmailItem));
  if (emails.length === 0) {
    list.append(createEmptyItem('mail-outline', 'No email yet. Ask the app for a code.'));
  }
}

function createEmailItem({ to, subject, text }, index) {
  const code = CODE_LINE.exec(text)?.[0];
  const tone = index === 0 ? 'brand' : 'neutral';
  return createElement(
    'li',
    {},
    createElement(
      'details',
      { className: 'grow' },
      createElement('summary', {}, createCaption(to, subject)),
      createElement('pre', {}, text),
    ),
    code && createCopyButton(code, { className: 'code', dataset: { tone } }),
  );
}
