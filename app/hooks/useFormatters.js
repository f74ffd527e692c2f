import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/** The functions of `createFormatters`, for the active language. */
export function useFormatters() {
  return useContext(FormattersContext);
}
