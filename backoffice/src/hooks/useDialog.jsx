import { useState } from 'react';

/**
 * Shows one dialog at a time. `openDialog(Component, props)` mounts it with an `onClose` prop at the
 * position where the caller renders `dialog`.
 */
export function useDialog() {
  const [current, setCurrent] = useState(null);

  return {
    dialog: current && <current.Component {...current.props} onClose={() => setCurrent(null)} />,
    openDialog: (Component, props) => setCurrent({ Component, props }),
  };
}
