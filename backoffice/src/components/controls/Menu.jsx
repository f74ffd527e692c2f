import { checkmark, ellipsisHorizontal } from 'ionicons/icons';
import { DropdownMenu } from 'radix-ui';
import { useRef } from 'react';
import { Icon } from '../display/Icon';
import { IconButton } from './Button';
import styles from './Menu.module.css';

export function Menu({ trigger, children, ...contentProps }) {
  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>{trigger}</DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          className={styles.menu}
          align="end"
          sideOffset={6}
          collisionPadding={12}
          {...contentProps}
        >
          {children}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}

/** `actions` are `{ label, icon, tone, onSelect }`. Falsy entries are skipped. */
export function ActionMenu({ actions, ...triggerProps }) {
  const triggerRef = useRef(null);
  const selectedActionRef = useRef(null);
  const availableActions = actions.filter(Boolean);
  if (availableActions.length === 0) return null;

  // A dialog returns the focus to the element that had it, so the trigger takes it first.
  function runSelectedAction(event) {
    const action = selectedActionRef.current;
    if (!action) return;
    selectedActionRef.current = null;
    event.preventDefault();
    triggerRef.current?.focus();
    action.onSelect();
  }

  return (
    <Menu
      trigger={<IconButton ref={triggerRef} icon={ellipsisHorizontal} {...triggerProps} />}
      onCloseAutoFocus={runSelectedAction}
    >
      {availableActions.map((action) => (
        <MenuItem
          key={action.label}
          {...action}
          onSelect={() => (selectedActionRef.current = action)}
        />
      ))}
    </Menu>
  );
}

export function MenuItem({ label, icon, tone, onSelect }) {
  return (
    <DropdownMenu.Item className={styles.item} data-tone={tone} onSelect={onSelect}>
      {icon && <Icon icon={icon} />}
      {label}
    </DropdownMenu.Item>
  );
}

export function MenuRadioGroup({ label, options, value, onChange }) {
  return (
    <DropdownMenu.RadioGroup
      className={styles.group}
      aria-label={label}
      value={value}
      onValueChange={onChange}
    >
      <DropdownMenu.Label className={styles.label}>{label}</DropdownMenu.Label>
      {options.map((option) => (
        <DropdownMenu.RadioItem key={option.value} className={styles.item} value={option.value}>
          {option.label}
          <DropdownMenu.ItemIndicator className={styles.indicator}>
            <Icon icon={checkmark} />
          </DropdownMenu.ItemIndicator>
        </DropdownMenu.RadioItem>
      ))}
    </DropdownMenu.RadioGroup>
  );
}
