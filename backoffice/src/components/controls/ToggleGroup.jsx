import { ToggleGroup as TogglePrimitive } from 'radix-ui';
import styles from './ToggleGroup.module.css';

/**
 * One choice among `options` (`{ value, label, tone }`). `variant` is `chips` or `segments`.
 * Arrow keys move the focus without selecting, so passing over an option saves nothing.
 */
export function ToggleGroup({ variant, label, options, value, onChange }) {
  return (
    <TogglePrimitive.Root
      type="single"
      className={styles[variant]}
      aria-label={label}
      value={value}
      onValueChange={(nextValue) => nextValue && onChange(nextValue)}
    >
      {options.map((option) => (
        <TogglePrimitive.Item
          key={option.value}
          className={styles.option}
          value={option.value}
          data-tone={option.tone}
        >
          {option.label}
        </TogglePrimitive.Item>
      ))}
    </TogglePrimitive.Root>
  );
}
