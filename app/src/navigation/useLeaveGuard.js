import { createContext, useContext, useEffect } from 'react';

export const LeaveGuardContext = createContext(new Set());

export function useLeaveGuard(dirty) {
  const unsaved = useContext(LeaveGuardContext);
  useEffect(() => {
    if (!dirty) return undefined;
    const form = Symbol('form');
    unsaved.add(form);
    return () => unsaved.delete(form);
  }, [dirty, unsaved]);
}
