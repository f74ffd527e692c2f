import { randomUUID } from 'node:crypto';
import { getPhotoPath } from '@tenlo/domain/devices';
import { addUser } from '../memory/accounts.js';
import { addDevice } from '../memory/devices.js';
import { getDemoEmployees } from './demoEmployees.js';
import { renderDemoPhotos } from './demoPhotos.js';
import { generateDevices } from './generateDevices.js';

/** Adds the first demo company's active employees and its devices to the in-memory API's `state`. */
export async function seedMemoryState(state) {
  const photos = await renderDemoPhotos();
  const now = state.clock.now();
  for (const employee of getDemoEmployees(0)) {
    if (employee.accountState === 'active') addEnrolledUser(state, employee, now);
  }
  for (const device of generateDevices(0, now).reverse()) addDemoDevice(state, device, photos);
}

function addEnrolledUser(state, { name, email, roleName, storeIndexes }, now) {
  addUser(state, {
    name,
    email,
    roleName,
    storeIds: storeIndexes.map((storeIndex) => state.stores[storeIndex].id),
    dataConsentAt: now,
    faceConsentAt: now,
    faceTemplateRef: randomUUID(),
  });
}

function addDemoDevice(state, device, photos) {
  const { storeIndex, employee, photoKinds, commands, agent, ...fields } = device;
  addDevice(state, state.usersByEmail.get(employee.email), {
    ...fields,
    storeId: state.stores[storeIndex].id,
    connectedAt: agent?.connectedAt ?? null,
    lastCheckInAt: agent?.lastCheckInAt ?? null,
    photos: photoKinds.map((kind) => ({
      kind,
      path: getPhotoPath(device.id, kind),
      bytes: photos[kind].full.length,
      content: photos[kind].full,
    })),
    commands: commands
      .map(({ employee: { name, email }, ...command }, sequenceNumber) => ({
        ...command,
        sequenceNumber,
        deviceId: device.id,
        issuedBy: state.usersByEmail.get(email).userId,
        issuedByName: name,
      }))
      .reverse(),
  });
}
