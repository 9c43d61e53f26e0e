import { useState } from 'react';

import { useAccount } from './useStores';

/** Returns the signed-in account, bound to the active team: the first argument of each action. */
export const useSession = () => {
  const session = useAccount((state) => state.session);
  // A screen or sheet may render once more after sign-out, while it animates away.
  const [sessionAtMount] = useState(session);
  return session ?? sessionAtMount;
};
