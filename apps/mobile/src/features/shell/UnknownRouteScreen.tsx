import { router } from 'expo-router';
import { use, type ReactElement } from 'react';

import { NoticeScreen } from '../../components/NoticeScreen';
import { getProfileUser } from '../session/getProfileUser';
import { AccountContext } from '../session/SessionContext';

function useHomeLink(): { label: string; path: string } {
  const account = use(AccountContext);
  if (account === null) return { label: 'Go to sign in', path: '/sign-in' };
  if (getProfileUser(account) === null) return { label: 'Finish signing up', path: '/sign-up' };
  return { label: 'Go to Library', path: '/' };
}

export function UnknownRouteScreen(): ReactElement {
  const { label, path } = useHomeLink();
  return (
    <NoticeScreen
      title="Nothing at this address"
      message="That link doesn’t lead anywhere. It may be old, or missing a part."
      action={{ label, onPress: () => router.dismissTo(path) }}
    />
  );
}
