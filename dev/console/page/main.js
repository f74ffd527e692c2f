import { setUpInvitationForm, setUpLogins } from './accounts.js';
import { setUpCamera } from './camera.js';
import { setUpClock } from './clock.js';
import { sendRequest } from './devApi.js';
import { getElement } from './dom.js';
import { setUpFaceForm } from './faceScript.js';
import { setUpInbox } from './inbox.js';
import { setUpLocationForms } from './locations.js';
import { setUpPhones } from './phones.js';
import { applyTheme } from './theme.js';

applyTheme();

const [{ hasDatabase, previewUrl, logins, stores }, previewState, faceScript] = await Promise.all([
  sendRequest('GET', '/demo'),
  sendRequest('GET', '/preview'),
  sendRequest('GET', '/face-result'),
]);

getElement('backend').textContent = hasDatabase ? 'PostgreSQL' : 'In-memory API';
if (previewUrl) Object.assign(getElement('open-preview'), { href: previewUrl, hidden: false });

setUpLogins(logins);
setUpInbox();
setUpInvitationForm(logins);
setUpFaceForm(faceScript);
setUpLocationForms(previewState, stores);
setUpCamera(previewState);
setUpClock();

if (hasDatabase) setUpPhones();
else document.querySelectorAll('[data-needs-database]').forEach((element) => element.remove());
