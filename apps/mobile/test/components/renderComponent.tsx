import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { ToastProvider } from '../../src/components/ToastProvider';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createFakeServices } from '../fakes/createFakeServices';

beforeEach(() => jest.useFakeTimers());

/** Renders `element` with fake services and fake timers, and no server or router. */
export function renderComponent(element: ReactElement) {
  const services = createFakeServices({ fetch: jest.fn() });
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <ToastProvider>{children}</ToastProvider>
      </ServicesContext>
    );
  }
  render(element, { wrapper: Wrapper });
  return services;
}

export function advanceTimers(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}
