import { ApiError } from '../../src/api/ApiError';
import { createQueryClient } from '../../src/features/session/createQueryClient';
import { FakeErrorReporter } from '../fakes/systemFakes';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function runFailingQuery(error: Error) {
  const errorReporter = new FakeErrorReporter();
  const queryClient = createQueryClient(errorReporter);
  const queryFn = jest.fn().mockRejectedValue(error);
  const { retry } = queryClient.getDefaultOptions().queries;
  void queryClient.prefetchQuery({ queryKey: ['example'], queryFn, retry });
  await jest.runAllTimersAsync();
  return { attemptCount: queryFn.mock.calls.length, reportedErrors: errorReporter.errors };
}

it.each([
  ['a network failure', new ApiError('network', 'No response'), 3],
  ['a refusal', new ApiError('not_found', 'Unknown capsule'), 1],
  ['a rate limit with Retry-After', new ApiError('rate_limited', 'Limit reached', 60), 1],
])('limits the attempts of a query after %s', async (_description, error, expectedCount) => {
  expect((await runFailingQuery(error)).attemptCount).toBe(expectedCount);
});

it('reports an error that did not come from the API', async () => {
  const error = new TypeError('capsule is undefined');

  expect((await runFailingQuery(error)).reportedErrors).toEqual([error]);
});

it('does not report an API error', async () => {
  expect((await runFailingQuery(new ApiError('network', 'No response'))).reportedErrors).toEqual(
    [],
  );
});
