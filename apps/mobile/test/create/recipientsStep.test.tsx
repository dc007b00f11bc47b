import { screen } from '@testing-library/react-native';

import { createUser } from '../../../server/test/support/factories';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { openCreateScreen, showRecipientsStep } from './createFlow';

describe('the recipients step', () => {
  it('starts with Just me', async () => {
    await openCreateScreen(['sam']);

    await showRecipientsStep();

    expect(screen.getByRole('radio', { name: 'Just me' })).toBeChecked();
  });

  it('shows a chosen contact on the write step', async () => {
    await openCreateScreen(['sam']);
    await showRecipientsStep();

    await pressControl('checkbox', /Sam/);
    await pressButton('Back');

    expect(screen.getByText('To Sam')).toBeOnTheScreen();
  });

  it('clears the recipients when Just me is chosen', async () => {
    await openCreateScreen(['sam']);
    await showRecipientsStep();
    await pressControl('checkbox', /Sam/);

    await pressControl('radio', 'Just me');

    expect(screen.getByRole('checkbox', { name: /Sam/ })).not.toBeChecked();
  });

  it('adds someone who is not a contact by their handle', async () => {
    const { server, app } = await openCreateScreen();
    await app.runInAct(() => createUser(server, 'noor'));
    await showRecipientsStep();

    await enterText('Search by handle', ' @Noor ');
    await pressControl('checkbox', /Noor/);

    expect(screen.getByRole('checkbox', { name: /Noor/ })).toBeChecked();
  });

  it.each([
    ['nobody', /No one has the handle @nobody/],
    ['mia', /That’s you/],
  ])('explains why @%s cannot be added', async (handle, expectedMessage) => {
    await openCreateScreen();
    await showRecipientsStep();

    await enterText('Search by handle', handle);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('disables the 11th contact and explains the limit', async () => {
    const handles = [...'abcdefghijk'].map((letter) => `user_${letter}`);
    await openCreateScreen(handles);
    await showRecipientsStep();

    for (const handle of handles.slice(0, 10)) await pressControl('checkbox', new RegExp(handle));

    expect(screen.getByRole('checkbox', { name: /user_k/ })).toBeDisabled();
    expect(screen.getByText(/can go to 10 people/)).toBeOnTheScreen();
  });
});
