import { Popover } from 'radix-ui';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { TextInput } from '../../components/controls/inputs';
import { FilterPopover } from '../../components/lists/FilterPopover';
import { useFormatters } from '../../localization/useFormatters';
import styles from './filters.module.css';

/** `from` and `to` are the `{ value, onChange }` of the first and last day, as YYYY-MM-DD. */
export function DateRangeFilter({ from, to }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const [firstDay, lastDay] = [from, to].map(({ value }) =>
    Number.isNaN(Date.parse(value)) ? null : formatCalendarDate(value),
  );

  function describeRange() {
    if (firstDay && lastDay) return `${firstDay} – ${lastDay}`;
    if (firstDay) return t('common.sinceDay', { day: firstDay });
    return lastDay ? t('common.untilDay', { day: lastDay }) : t('common.anyDate');
  }

  function clearRange() {
    from.onChange('');
    to.onChange('');
  }

  return (
    <FilterPopover
      label={t('audit.date')}
      summary={describeRange()}
      isActive={Boolean(firstDay || lastDay)}
      align="end"
    >
      <DayInput label={t('common.from')} {...from} />
      <DayInput label={t('common.to')} {...to} />
      <Popover.Close asChild>
        <Button variant="text" onClick={clearRange}>
          {t('common.anyDate')}
        </Button>
      </Popover.Close>
    </FilterPopover>
  );
}

// Uncontrolled, because setting the value of a date input discards a half-typed date.
function DayInput({ label, value, onChange }) {
  return (
    <label className={styles.day}>
      <strong>{label}</strong>
      <TextInput
        type="date"
        max="9999-12-31"
        defaultValue={value}
        onChange={(event) => onChange(event.target.value)}
      />
    </label>
  );
}
