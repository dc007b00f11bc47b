import '@expo/metro-runtime';

import { App } from '@capsule/mobile/src/App';
import { registerRootComponent } from 'expo';

import { NotificationBanner } from './components/NotificationBanner';
import { PhoneFrame } from './components/PhoneFrame';
import { createPreviewServices } from './services/createPreviewServices';

const MAX_PHONE_WIDTH = 600;

async function startApp(): Promise<void> {
  const services = await createPreviewServices();
  registerRootComponent(() => (
    <>
      <App services={services} />
      <NotificationBanner notifications={services.notifications} />
    </>
  ));
}

// The frame loads this entry again in an iframe, so that modals stay inside the phone's bounds.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  void startApp();
}
