import { useEffect, useState, type ReactElement } from 'react';

import type { BrowserNotifications, Push } from '../services/BrowserNotifications';

const DISPLAY_DURATION_MS = 10_000;

interface Props {
  notifications: BrowserNotifications;
}

export function NotificationBanner({ notifications }: Props): ReactElement | null {
  const [push, setPush] = useState<Push | null>(null);
  useEffect(() => notifications.subscribeToPushes(setPush), [notifications]);
  useEffect(() => {
    const timer = setTimeout(() => setPush(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  if (!push) return null;

  function handleTap({ data }: Push): void {
    setPush(null);
    notifications.tapNotification(data);
  }

  return (
    <section className="notification" aria-label="System notification">
      <button onClick={() => handleTap(push)}>
        <strong>{push.title}</strong>
        {push.body}
      </button>
      <button aria-label="Dismiss notification" onClick={() => setPush(null)}>
        ×
      </button>
    </section>
  );
}
