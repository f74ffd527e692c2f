import { sendRequest } from './devApi.js';
import {
  createCaption,
  createCopyButton,
  createElement,
  createHandler,
  createIcon,
  getElement,
  showToast,
} from './dom.js';

export function setUpLogins(logins) {
  getElement('logins').append(...logins.map(createLoginItem));
  const administrator = logins.find(({ roleName }) => roleName === 'admin');
  getElement('open-back-office').onclick = createHandler(() => openBackOffice(administrator));
}

export function setUpInvitationForm(logins) {
  const form = getElement('invitation-form');
  const { email, role, companyIndex } = form.elements;
  const companyNames = new Set(logins.map(({ companyName }) => companyName));
  companyIndex.append(...[...companyNames].map((name) => new Option(name)));

  form.onsubmit = createHandler(async () => {
    await sendRequest('POST', '/invitations', {
      email: email.value,
      role: role.value,
      companyIndex: companyIndex.selectedIndex,
    });
    showToast(`Invited ${email.value}. The code is in the inbox.`);
    email.value = '';
  });
}

function createLoginItem(login) {
  return createElement(
    'li',
    {},
    createCaption(login.name, login.companyName),
    login.roleName === 'admin' && createBackOfficeButton(login),
    createCopyButton(login.email, { className: 'chip' }),
  );
}

function createBackOfficeButton(login) {
  const properties = {
    className: 'chip',
    title: `Open the back office of ${login.companyName}`,
    dataset: { needsDatabase: '' },
    onclick: createHandler(() => openBackOffice(login)),
  };
  return createElement('button', properties, createIcon('open-outline'));
}

async function openBackOffice({ email }) {
  await sendRequest('POST', '/admin-session', { email });
  window.open('/admin/');
}
