import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Profiler, type ComponentType } from 'react';

import { enterText } from '../support/interactions';
import { waitForServer } from '../support/waitForServer';
import { openCreateScreen } from './createFlow';

const LONG_NOTE = 'x'.repeat(4999);
const mockOnRender = jest.fn();

/** Replaces a module's component with the same component inside a Profiler. */
function mockWithProfiler(directory: string, name: string) {
  const Component: ComponentType = jest.requireActual(`../../src/features/${directory}/${name}`)[
    name
  ];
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
  mockWithProfiler('attachments/editor', 'AttachmentBar'),
);
jest.mock('../../src/features/attachments/editor/DraftAttachmentList', () =>
  mockWithProfiler('attachments/editor', 'DraftAttachmentList'),
);
jest.mock('../../src/features/library/LibraryScreen', () =>
  mockWithProfiler('library', 'LibraryScreen'),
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
  it.each(['DraftAttachmentList', 'AttachmentBar', 'LibraryScreen'])(
    'does not re-render %s',
    async (name) => {
      const context = await openLongDraft();
      const countRenders = () => mockOnRender.mock.calls.filter(([id]) => id === name).length;
      const initialRenderCount = countRenders();

      await typeAndWaitForAutosave(context);

      expect(initialRenderCount).toBeGreaterThan(0);
      expect(countRenders()).toBe(initialRenderCount);
    },
  );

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
