import { screen } from '@testing-library/react-native';

import {
  CAPSULE_FACTORY_BY_STATUS,
  type CapsuleOptions,
} from '../../../server/test/support/factories';
import type { FakeServices } from '../fakes/createFakeServices';
import { createDevice, renderApp } from '../support/renderApp';
import { createMembers, TITLE } from './createMembers';

interface ScenarioOptions extends Omit<CapsuleOptions, 'recipients'> {
  status: 'sealed' | 'unlocked' | 'opened' | 'cancelled';
  /** Defaults to the recipient, or to the creator of a private capsule. */
  viewer?: 'mia' | 'sam';
  isPrivate?: boolean;
}

/** Creates Mia's capsule for Sam, and a device that the test can configure before `renderScreen`. */
export async function createScenario({
  status,
  isPrivate = false,
  viewer = isPrivate ? 'mia' : 'sam',
  ...capsuleOptions
}: ScenarioOptions) {
  const members = await createMembers();
  const { server, mia, sam } = members;
  const user = members[viewer];
  const createCapsule = CAPSULE_FACTORY_BY_STATUS[status === 'opened' ? 'unlocked' : status];
  const capsule = await createCapsule(server, mia, {
    recipients: isPrivate ? [] : [sam],
    ...capsuleOptions,
  });
  const apiPath = `/capsules/${capsule.id}`;
  const url = `/capsule/${capsule.id}`;
  if (status === 'opened') await user.requestOrThrow('POST', `${apiPath}/open`);

  /** Each interceptor may replace the response to a request, as a faulty network would. */
  const interceptors = new Map<
    RegExp,
    (sendRequest: () => Promise<Response>) => Promise<Response>
  >();
  const services: FakeServices = createDevice(server, {
    fetch: (requestUrl, init) => {
      const sendRequest = () => server.fetch(requestUrl, init);
      const match = [...interceptors].find(([pattern]) =>
        pattern.test(`${init.method} ${requestUrl}`),
      );
      return match ? match[1](sendRequest) : sendRequest();
    },
  });

  return {
    ...members,
    capsule,
    apiPath,
    url,
    services,
    interceptors,
    renderScreen: (initialUrl = url) => renderApp(server, { user, url: initialUrl, services }),
  };
}

/** Renders the capsule's screen and waits for its title. */
export async function renderCapsule(options: ScenarioOptions) {
  const scenario = await createScenario(options);
  const app = await scenario.renderScreen();
  await screen.findByText(new RegExp(options.title ?? TITLE));
  return { ...scenario, app };
}

export function failRequest(): Promise<Response> {
  return Promise.reject(new TypeError('Network request failed'));
}

export function delayIndefinitely(): Promise<Response> {
  return new Promise(() => {});
}
