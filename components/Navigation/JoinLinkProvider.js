import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';

import { parseJoinToken } from '../../tools/domain/accountInput';

const JoinLinkContext = createContext({ joinLink: null });

export const useJoinLink = () => useContext(JoinLinkContext);

/**
 * Holds a join link that opened the app until the navigator can show it. React Navigation's own
 * linking would drop it, because sign-in and sign-up come first.
 */
const JoinLinkProvider = ({ children }) => {
  const [joinLink, setJoinLink] = useState(null);

  useEffect(() => {
    const handleUrl = (url) => {
      if (url && parseJoinToken(url)) setJoinLink(url);
    };
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  const value = useMemo(() => ({ joinLink, clearJoinLink: () => setJoinLink(null) }), [joinLink]);

  return <JoinLinkContext value={value}>{children}</JoinLinkContext>;
};

export default JoinLinkProvider;
