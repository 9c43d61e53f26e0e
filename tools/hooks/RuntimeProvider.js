import { useEffect, useState } from 'react';

import { getRuntime } from '../actions/startRuntime';
import { RuntimeContext } from './useRuntime';

/** Renders its children once the runtime has started, and throws if it can't start. */
export const RuntimeProvider = ({ services, children }) => {
  const [{ runtime, error }, setStartup] = useState({});

  useEffect(() => {
    getRuntime(services).then(
      (startedRuntime) => setStartup({ runtime: startedRuntime }),
      (startupError) => setStartup({ error: startupError }),
    );
  }, [services]);

  if (error) throw error;
  return runtime ? <RuntimeContext value={runtime}>{children}</RuntimeContext> : null;
};
