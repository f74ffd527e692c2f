import { formatImei, parseImei } from '@tenlo/domain/imei';
import { sendRequest, startPolling } from './devApi.js';
import {
  createCaption,
  createElement,
  createEmptyItem,
  createHandler,
  createIcon,
  getElement,
  showToast,
} from './dom.js';

const SCREENS = {
  active: { iconName: 'lock-open-outline', title: 'Unlocked' },
  locked: { iconName: 'lock-closed', title: 'Locked' },
  released: { iconName: 'ribbon-outline', title: 'Released' },
};

export function setUpPhones() {
  const search = getElement('phone-search');
  const refreshPhones = startPolling(
    () => sendRequest('GET', `/phones?q=${encodeURIComponent(search.value)}`),
    (result) => renderPhones(result, refreshPhones),
  );
  search.oninput = refreshPhones;

  const form = getElement('connection-form');
  form.onsubmit = createHandler(async () => {
    const fields = Object.fromEntries(new FormData(form));
    const { imei, error } = parseImei(fields.imei);
    if (error) throw new Error(`“${fields.imei}” is not a valid IMEI (${error}).`);
    await sendRequest('POST', '/phones', { ...fields, imei });
    showToast(`Connected ${formatImei(imei)}`);
    form.reset();
    search.value = '';
    await refreshPhones();
  });
}

/** The phone to connect is usually the one whose `barcode` was scanned last. */
export function prefillConnectionForm(barcode) {
  const { imei } = parseImei(barcode);
  if (imei) getElement('connection-form').elements.imei.value = imei;
}

function renderPhones({ phones, matchCount }, onChange) {
  getElement('phone-count').textContent =
    `${phones.length} of ${matchCount}. A phone that receives a command moves to the front.`;
  const list = getElement('phones');
  list.replaceChildren(...phones.map((phone) => createPhoneItem(phone, onChange)));
  if (phones.length === 0) {
    const text =
      'No simulated phone matches. Connect it with the IMEI and code that the app shows.';
    list.append(createEmptyItem('phone-portrait-outline', text));
  }
}

function createPhoneItem(phone, onChange) {
  return createElement(
    'li',
    { className: 'phone' },
    createScreen(phone),
    createCaption(`${phone.brand} ${phone.model}`, formatImei(phone.imei)),
    phone.isConnected ? createNetworkSwitch(phone, onChange) : createDisconnectedTag(phone),
  );
}

function createScreen({ status, lockScreen, messages }) {
  const { iconName, title } = SCREENS[status];
  const messageItems = messages.map(({ text }) => createElement('li', {}, text)).reverse();
  return createElement(
    'div',
    { className: 'screen', dataset: { status } },
    createIcon(iconName),
    createElement('p', { className: 'title' }, title),
    ...getScreenLines(status, lockScreen).map((line) => createElement('p', {}, line)),
    messages.length > 0 &&
      createElement('ul', { className: 'messages', tabIndex: 0 }, ...messageItems),
  );
}

function getScreenLines(status, lockScreen) {
  if (status === 'released') return ['No longer managed'];
  const { companyName, storeName, supportPhone } = lockScreen;
  if (status === 'active') return [`Financed by ${companyName}`];
  return [`Contact ${companyName}, ${storeName}`, supportPhone];
}

function createNetworkSwitch({ imei, isOnline }, onChange) {
  const properties = {
    className: 'chip',
    dataset: isOnline ? {} : { tone: 'warning' },
    onclick: createHandler(async () => {
      await sendRequest('PATCH', `/phones/${imei}`, { isOnline: !isOnline });
      await onChange();
    }),
  };
  return isOnline
    ? createElement('button', properties, createIcon('wifi'), 'Take offline')
    : createElement('button', properties, createIcon('cloud-offline-outline'), 'Bring online');
}

function createDisconnectedTag({ status }) {
  const text = status === 'released' ? 'Agent removed' : 'Needs a new code';
  return createElement('span', { className: 'tag', dataset: { tone: 'neutral' } }, text);
}
