import { getCommandOutcome } from '@tenlo/domain/commands';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { COMMAND_ICONS, OUTCOME_APPEARANCES } from '../../constants/deviceAppearance';
import { Tag } from '../common';
import { HistoryRow } from './HistoryRow';

export const CommandRow = memo(function CommandRow({ command }) {
  const { t } = useTranslation();
  const outcome = getCommandOutcome(command);
  return (
    <HistoryRow
      icon={COMMAND_ICONS[command.type]}
      title={t(`commands.${command.type}.name`)}
      authorName={command.issuedByName}
      time={command.issuedAt}
      text={command.text}
      tag={<Tag label={t(`commands.outcomes.${outcome}`)} {...OUTCOME_APPEARANCES[outcome]} />}
    />
  );
});
