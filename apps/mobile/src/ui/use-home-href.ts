import { useSession } from '../account';

/** Returns Sign-in while signed out, since the router ignores navigation to a protected route. */
export function useHomeHref(): '/' | '/sign-in' {
  return useSession().status === 'signed-in' ? '/' : '/sign-in';
}
