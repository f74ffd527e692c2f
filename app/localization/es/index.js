import account from './account.json';
import auth from './auth.json';
import commands from './commands.json';
import common from './common.json';
import consent from './consent.json';
import device from './device.json';
import drafts from './drafts.json';
import enroll from './enroll.json';
import errors from './errors.json';
import face from './face.json';
import format from './format.json';
import inventory from './inventory.json';
import permissions from './permissions.json';
import stores from './stores.json';

export const es = {
  account,
  auth,
  commands,
  common,
  consent,
  device,
  drafts,
  enroll,
  errors,
  face,
  format,
  inventory,
  permissions,
  stores,
};
