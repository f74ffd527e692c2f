import { Popover } from 'radix-ui';
import { SelectButton } from '../controls/inputs';
import styles from './filters.module.css';

/** A filter whose controls (`children`) open from a button that shows its current `summary`. */
export function FilterPopover({ label, summary, isActive, align = 'start', children }) {
  return (
    <Popover.Root>
      <Popover.Trigger asChild>
        <SelectButton data-active={isActive}>{summary}</SelectButton>
      </Popover.Trigger>
      <Popover.Portal>
        <Popover.Content
          className={styles.popover}
          aria-label={label}
          align={align}
          sideOffset={6}
          collisionPadding={24}
        >
          {children}
        </Popover.Content>
      </Popover.Portal>
    </Popover.Root>
  );
}
