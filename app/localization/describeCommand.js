import { getCommandOutcome } from '@tenlo/domain/commands';

/** One phrase for a command's type and outcome, such as "Lock is on its way". */
export function describeCommand(command, t) {
  return t(`commands.${command.type}.outcomes.${getCommandOutcome(command)}`);
}
