import type { Href } from 'expo-router';
import { createContext, use } from 'react';

export type Navigate = (href: Href) => void;

export const NavigateContext = createContext<Navigate | null>(null);

/** `router.navigate` for the components of Home, which also render before the router has loaded. */
export function useNavigate(): Navigate {
  const navigate = use(NavigateContext);
  if (!navigate) throw new Error('useNavigate must be called inside a NavigateContext provider');
  return navigate;
}
