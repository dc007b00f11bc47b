import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { useServices } from '../../../services/ServicesContext';
import { useOpenLink } from '../cards/useOpenLink';
import type { Notice } from './notices';

interface NoticeBannerProps {
  notice: Notice;
  onEditLocation?: () => void;
  onDismiss?: () => void;
}

export function NoticeBanner({
  notice,
  onEditLocation,
  onDismiss,
}: NoticeBannerProps): ReactElement {
  const { linking } = useServices();
  const openLink = useOpenLink();
  const actions = {
    openSettings: { label: 'Settings', onPress: () => openLink(linking.openSettings()) },
    editLocation: onEditLocation && { label: 'Set place', onPress: onEditLocation },
  };
  return (
    <Banner
      icon={notice.icon}
      message={notice.message}
      action={notice.action && actions[notice.action]}
      onDismiss={onDismiss}
    />
  );
}
