import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openCreateScreen, showDateStep, showRecipientsStep } from './createFlow';

/** An edge swipe on iOS. On Android, the action that the router dispatches for the back button. */
function goBack() {
  if (Platform.OS === 'android') return router.back();
  fireGestureHandler(getByGestureTestId('back-swipe'), [{ state: State.END, translationX: 120 }]);
}

describe('the system’s back action', () => {
  it('returns from the date step to the recipients step', async () => {
    const { app } = await openCreateScreen();
    await showDateStep();

    await app.runInAct(goBack);

    expect(await screen.findByText('Who is it for?')).toBeOnTheScreen();
  });

  it('returns from the recipients step to the text', async () => {
    const { app } = await openCreateScreen();
    await showRecipientsStep();

    await app.runInAct(goBack);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Cherries');
  });

  it('leaves Create from the write step', async () => {
    const { app } = await openCreateScreen();
    await showRecipientsStep();
    await app.runInAct(goBack);

    await app.runInAct(() => router.back());

    expect(app.getPathname()).toBe('/');
  });
});
