import { ApiError } from '@tenlo/domain/errors';
import { readJsonFile, writeJsonFile } from '../server/jsonFiles.js';
import { connectSimulatedPhone, startSimulatedPhone } from './simulatedPhone.js';

/**
 * A fleet of simulated phones, saved in `stateFile` after each change. Without that file, the fleet
 * is `initialStates`.
 */
export function createSimulator({ stateFile, initialStates = [], applyDelayMs }) {
  let phones = [];
  let phoneOptions;

  const findPhone = (imei) => phones.find((phone) => phone.getState().imei === imei);
  const getStates = () => phones.map((phone) => phone.getState());
  const saveStates = () => writeJsonFile(stateFile, getStates());

  function recordChange(phone) {
    const { imei } = phone.getState();
    phones = [phone, ...phones.filter((other) => other.getState().imei !== imei)];
    saveStates();
  }

  return {
    /** The phone that was last connected or changed by a check-in is first. */
    getStates,

    start(serverUrl) {
      const onChange = ({ imei }) => recordChange(findPhone(imei));
      phoneOptions = { serverUrl, applyDelayMs, onChange };
      const states = readJsonFile(stateFile) ?? initialStates;
      phones = states.map((state) => startSimulatedPhone(state, phoneOptions));
    },

    /** Replaces the simulated phone that has this `imei`, if the server accepts the code. */
    async connectPhone({ imei, activationCode }) {
      const phone = await connectSimulatedPhone({ ...phoneOptions, imei, activationCode });
      findPhone(imei)?.stop();
      recordChange(phone);
      return phone.getState();
    },

    setPhoneOnline(imei, isOnline) {
      const phone = findPhone(imei);
      if (!phone) throw new ApiError('not_found', `No simulated phone has imei ${imei}`);
      phone.setOnline(isOnline);
      saveStates();
      return phone.getState();
    },

    stop: () => phones.forEach((phone) => phone.stop()),
  };
}
