import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton, pressControl } from '../support/interactions';
import { waitForServer } from '../support/waitForServer';
import { videoPlayers } from './expoVideoMock';
import { renderOpenedCapsule } from './renderOpenedCapsule';

const HIDDEN = { includeHiddenElements: true };

function getTileImage(name: string) {
  return within(screen.getByRole('button', { name })).getByTestId('thumbnail-image', HIDDEN);
}

function getImageSource(image: ReturnType<typeof getTileImage>) {
  return image.props.source[0];
}

function failImage(image: ReturnType<typeof getTileImage>) {
  return act(async () => fireEvent(image, 'error', { nativeEvent: { error: 'Status 403' } }));
}

beforeEach(() => {
  videoPlayers.length = 0;
});

describe('cover and tiles', () => {
  it('counts the cover’s pages as they scroll', async () => {
    await renderOpenedCapsule(['photo', 'photo', 'photo']);

    fireEvent.scroll(screen.getByTestId('cover-gallery'), {
      nativeEvent: { contentOffset: { x: Dimensions.get('window').width } },
    });

    expect(screen.getByText('2 / 3', HIDDEN)).toBeOnTheScreen();
  });

  it('loads only the cover at full size', async () => {
    const { attachmentIds } = await renderOpenedCapsule(['photo', 'photo', 'photo']);

    const sources = screen.getAllByTestId('fullSize-image', HIDDEN).map(getImageSource);

    expect(sources.map(({ cacheKey }) => cacheKey)).toEqual([attachmentIds[0]]);
  });

  it('caches a thumbnail under its attachment id', async () => {
    const { attachmentIds } = await renderOpenedCapsule(['photo', 'photo']);

    const { cacheKey } = getImageSource(getTileImage('Photo 2 of 2'));

    expect(cacheKey).toBe(`${attachmentIds[1]}:thumbnail`);
  });

  it('renews the expired URL of a thumbnail', async () => {
    const capsule = await renderOpenedCapsule(['photo', 'photo']);
    const getUrl = () => getImageSource(getTileImage('Photo 2 of 2')).uri;
    const expiredUrl = getUrl();
    capsule.expireUrls();

    await failImage(getTileImage('Photo 2 of 2'));

    await waitForServer(() => expect(getUrl()).not.toBe(expiredUrl));
    expect(await capsule.fetchStatus(getUrl())).toBe(200);
  });

  it('offers a retry for a thumbnail that cannot be loaded', async () => {
    const capsule = await renderOpenedCapsule(['photo', 'photo']);
    await capsule.setOnline(false);
    await failImage(getTileImage('Photo 2 of 2'));

    await pressButton('Photo 2 of 2 couldn’t load. Retry');

    expect(getTileImage('Photo 2 of 2')).toBeOnTheScreen();
  });

  it('reloads a failed thumbnail when the connection returns', async () => {
    const capsule = await renderOpenedCapsule(['photo', 'photo']);
    await capsule.setOnline(false);
    await failImage(getTileImage('Photo 2 of 2'));
    await screen.findByRole('button', { name: /couldn’t load/ });

    await capsule.setOnline(true);

    expect(getTileImage('Photo 2 of 2')).toBeOnTheScreen();
  });
});

describe('full-screen viewer', () => {
  it('opens at the tapped photo', async () => {
    await renderOpenedCapsule(['photo', 'photo', 'photo']);

    await pressButton('Photo 3 of 3');

    expect(screen.getByRole('heading', { name: '3 of 3' })).toBeOnTheScreen();
  });

  it('closes on the system back button', async () => {
    await renderOpenedCapsule(['photo']);
    await pressButton('Cover: Photo 1 of 1');

    fireEvent(screen.getByRole('button', { name: 'Close viewer' }), 'requestClose');

    expect(screen.queryByRole('button', { name: 'Close viewer' })).not.toBeOnTheScreen();
  });

  it('shares the photo as a JPEG file', async () => {
    const { services } = await renderOpenedCapsule(['photo']);
    await pressButton('Cover: Photo 1 of 1');

    await pressButton('Share photo');

    await waitForServer(() =>
      expect(services.sharing.sharedFiles).toEqual([
        { uri: expect.stringMatching(/^file:.*\.jpg$/), mimeType: 'image/jpeg' },
      ]),
    );
  });
});

describe('video', () => {
  async function playVideo() {
    const capsule = await renderOpenedCapsule(['photo', 'video']);
    await pressButton('Video 2 of 2');
    await capsule.runInAct(() => videoPlayers[0].setStatus('readyToPlay'));
    return capsule;
  }

  it('plays when it is opened', async () => {
    await playVideo();

    expect(videoPlayers[0].playing).toBe(true);
  });

  it('is released when the viewer moves on', async () => {
    await playVideo();

    await pressControl('tab', 'Photo 1 of 2');

    expect(videoPlayers[0]).toMatchObject({ playing: false, isReleased: true });
  });

  it('resumes from the same position after its URL expires', async () => {
    const capsule = await playVideo();
    await capsule.runInAct(() => videoPlayers[0].advanceTo(1.5));
    capsule.expireUrls();

    await capsule.runInAct(() => videoPlayers[0].setStatus('error'));
    await waitForServer(() => expect(videoPlayers).toHaveLength(2));
    await capsule.runInAct(() => videoPlayers[1].setStatus('readyToPlay'));

    expect(videoPlayers[1]).toMatchObject({ currentTime: 1.5, playing: true });
    expect(await capsule.fetchStatus(videoPlayers[1].uri)).toBe(200);
  });

  it('explains a failure', async () => {
    const capsule = await playVideo();
    await capsule.setOnline(false);

    await capsule.runInAct(() => videoPlayers[0].setStatus('error'));

    expect(await screen.findByText('Couldn’t load this video')).toBeOnTheScreen();
  });
});
