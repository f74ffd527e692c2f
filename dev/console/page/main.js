import { setUpInvitationForm, setUpLogins } from './accounts.js';
import { setUpCamera } from './camera.js';
import { setUpClock } from './clock.js';
import { sendRequest, startPolling } from './devApi.js';
import { getElement } from './dom.js';
import { setUpFaceForm } from './faceScript.js';
import { setUpInbox } from './inbox.js';
import { setUpLocationForms } from './locations.js';
import { prefillConnectionForm, setUpPhones } from './phones.js';
import { applyTheme } from './theme.js';

applyTheme();

const [demo, previewState, faceScript] = await Promise.all([
  sendRequest('GET', '/demo'),
  sendRequest('GET', '/preview'),
  sendRequest('GET', '/face-result'),
]);
const { hasDatabase, previewUrl, logins, stores } = demo;

getElement('backend').textContent = hasDatabase ? 'PostgreSQL' : 'In-memory API';
if (previewUrl) Object.assign(getElement('open-preview'), { href: previewUrl, hidden: false });

setUpLogins(logins);
setUpInbox();
setUpInvitationForm(logins);
setUpFaceForm(faceScript);
setUpLocationForms(previewState, stores);
setUpCamera(previewState, hasDatabase ? prefillConnectionForm : undefined);
setUpClock();

if (hasDatabase) setUpPhones();
else document.querySelectorAll('[data-needs-database]').forEach((element) => element.remove());

// A restart resets the stand-ins, so the forms would show stale values.
startPolling(
  async () => (await sendRequest('GET', '/demo')).processId,
  (processId) => {
    if (processId !== demo.processId) location.reload();
  },
);
