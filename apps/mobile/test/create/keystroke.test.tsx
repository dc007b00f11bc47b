import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Profiler, type ComponentType } from 'react';

import { enterText } from '../support/interactions';
import { waitForServer } from '../support/waitForServer';
import { openCreateScreen } from './createFlow';

const LONG_NOTE = 'x'.repeat(4999);
const mockOnRender = jest.fn();

/** Replaces a module's component with the same component inside a Profiler. */
function mockWithProfiler(name: string) {
  const Component: ComponentType = jest.requireActual(
    `../../src/features/attachments/editor/${name}`,
  )[name];
  function ProfiledComponent(props: object) {
    return (
      <Profiler id={name} onRender={mockOnRender}>
        <Component {...props} />
      </Profiler>
    );
  }
  return { [name]: ProfiledComponent };
}

jest.mock('../../src/features/attachments/editor/AttachmentBar', () =>
  mockWithProfiler('AttachmentBar'),
);
jest.mock('../../src/features/attachments/editor/DraftAttachmentList', () =>
  mockWithProfiler('DraftAttachmentList'),
);

/** Opens a draft with a long note and an uploaded file, and waits until nothing is in flight. */
async function openLongDraft() {
  const context = await openCreateScreen();
  await context.attachFile(new Uint8Array(10));
  await enterText('Note', LONG_NOTE);
  const { values } = context.app.services.storage;
  await waitForServer(() =>
    expect([...values.values()].join()).toContain('"uploadState":"uploaded"'),
  );
  await context.app.advanceTimers(5000);
  return context;
}

async function typeAndWaitForAutosave({ faults }: Awaited<ReturnType<typeof openLongDraft>>) {
  const saveCount = faults.listRequests(/^POST \/capsules$/).length;
  await enterText('Note', `${LONG_NOTE}y`);
  await waitForServer(() =>
    expect(faults.listRequests(/^POST \/capsules$/)).toHaveLength(saveCount + 1),
  );
}

describe('a keystroke in a 5,000-character note', () => {
  it('does not re-render the attachments', async () => {
    const context = await openLongDraft();
    expect(mockOnRender).toHaveBeenCalled();
    mockOnRender.mockClear();

    await typeAndWaitForAutosave(context);

    expect(mockOnRender).not.toHaveBeenCalled();
  });

  it('does not change the query cache', async () => {
    const context = await openLongDraft();
    const queryClient: QueryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
    const onCacheEvent = jest.fn();
    queryClient.getQueryCache().subscribe(({ type }) => {
      if (!type.startsWith('observer')) onCacheEvent(type);
    });

    await typeAndWaitForAutosave(context);

    expect(onCacheEvent).not.toHaveBeenCalled();
  });

  it('writes only its own draft to storage', async () => {
    const { app } = await openLongDraft();
    const setString = jest.spyOn(app.services.storage, 'setString');

    await enterText('Note', `${LONG_NOTE}y`);

    expect(setString.mock.calls.map(([key]) => key)).toEqual([expect.stringMatching(/^drafts\//)]);
  });
});
