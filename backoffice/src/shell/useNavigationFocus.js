import { useEffect, useRef } from 'react';
import { useLocation } from 'react-router';

/** Returns a ref whose element takes the focus on each new page, so that Tab continues there. */
export function useNavigationFocus() {
  const { pathname } = useLocation();
  const elementRef = useRef(null);
  const previousPathnameRef = useRef(pathname);

  useEffect(() => {
    if (pathname !== previousPathnameRef.current) elementRef.current.focus({ preventScroll: true });
    previousPathnameRef.current = pathname;
  }, [pathname]);

  return elementRef;
}
