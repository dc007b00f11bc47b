import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MINUTE_MS } from '../../../server/src/Clock';
import { createUser } from '../../../server/test/support/factories';
import { RESEND_DELAY_MS } from '../../src/features/auth/ResendControl';
import { createAppServer } from '../support/createAppServer';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const EMAIL = 'mia@example.com';

async function renderSignIn() {
  const server = await createAppServer();
  await createUser(server, 'mia');
  return { server, app: await renderApp(server) };
}

async function submitEmail(text: string) {
  await enterText('Email', text);
  await pressButton('Send me a code');
}

async function renderCodeStep() {
  const { server, app } = await renderSignIn();
  await submitEmail(EMAIL);
  await screen.findByText('Check your email');
  const code = server.mailer.getLatestCode(EMAIL);
  return { server, app, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

describe('email step', () => {
  it.each(['', 'mia', 'mia@example', 'mia @example.com'])(
    'refuses %j without a request',
    async (text) => {
      const { app } = await renderSignIn();

      await submitEmail(text);

      expect(screen.getByText(/Enter an email address like/)).toBeOnTheScreen();
      expect(app.services.network.requests).toEqual([]);
    },
  );

  it.each([
    [' Mia@Example.COM ', EMAIL],
    ['mia+capsules@example.com', 'mia+capsules@example.com'],
  ])('passes %j to the code step as %j', async (text, expectedEmail) => {
    await renderSignIn();

    await submitEmail(text);

    expect(await screen.findByText(expectedEmail)).toBeOnTheScreen();
  });

  it('requests the email autofill', async () => {
    await renderApp(await createAppServer());

    expect(await screen.findByLabelText('Email')).toHaveProp('autoComplete', 'email');
  });

  it('sends the same address on retry after the server was unreachable', async () => {
    const { app } = await renderSignIn();
    app.services.network.isServerReachable = false;
    await submitEmail(EMAIL);
    await screen.findByText(/Couldn’t connect/);
    app.services.network.isServerReachable = true;

    await pressButton('Try again');

    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  });

  it('keeps the address after going back from the code step', async () => {
    await renderCodeStep();

    await pressButton('Back');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('code step', () => {
  it.each([
    ['typed', (code) => code],
    ['pasted with spaces', (code) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
    ['pasted inside a sentence', (code) => `Your code is ${code}.`],
  ])('signs in with a code that is %s', async (_description, formatCode) => {
    const { code } = await renderCodeStep();

    await enterText('Code', formatCode(code));

    expect(await screen.findByText('No capsules yet')).toBeOnTheScreen();
  });

  it('replaces typed digits with a code pasted after them', async () => {
    const { code } = await renderCodeStep();
    await enterText('Code', '12');

    await enterText('Code', `12${code}`);

    expect(await screen.findByText('No capsules yet')).toBeOnTheScreen();
  });

  it('requests the one-time-code autofill of the platform', async () => {
    await renderCodeStep();

    const expectedValue = Platform.select({ ios: 'one-time-code', android: 'email-otp' });
    expect(screen.getByLabelText('Code')).toHaveProp('autoComplete', expectedValue);
  });

  it('clears a wrong code and explains the refusal', async () => {
    const { wrongCode } = await renderCodeStep();

    await enterText('Code', wrongCode);

    await screen.findByText(/That code isn’t right/);
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  it('offers a new code at once when the code has expired', async () => {
    const { server, app, code } = await renderCodeStep();
    await app.runInAct(() => server.advanceClock(11 * MINUTE_MS));

    await enterText('Code', code);

    await screen.findByText(/That code has expired/);
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  it('offers a new code at once after too many attempts', async () => {
    const { server, app, code, wrongCode } = await renderCodeStep();
    const submission = { email: EMAIL, code: wrongCode };
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await app.runInAct(() => server.createClient().post('/auth/verify-code', submission));
    }

    await enterText('Code', code);

    await screen.findByText(/Too many wrong codes/);
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  it('submits the same digits on retry after a connection failure', async () => {
    const { app, code } = await renderCodeStep();
    await app.setOnline(false);
    await enterText('Code', code);
    await screen.findByText(/Couldn’t connect/);
    await app.setOnline(true);

    await pressButton('Try again');

    expect(await screen.findByText('No capsules yet')).toBeOnTheScreen();
  });

  it('shows a countdown instead of the resend button at first', async () => {
    await renderCodeStep();

    expect(screen.getByText(/Send a new code in 0:\d\d/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  it('sends a new code after the countdown', async () => {
    const { server, app } = await renderCodeStep();
    const emailCount = server.mailer.listEmails(EMAIL).length;
    await app.skipTime(RESEND_DELAY_MS);

    await pressButton('Send a new code');

    await waitFor(() => expect(server.mailer.listEmails(EMAIL)).toHaveLength(emailCount + 1));
  });

  it('restarts the countdown after a resend', async () => {
    const { app } = await renderCodeStep();
    await app.skipTime(RESEND_DELAY_MS);

    await pressButton('Send a new code');

    expect(await screen.findByText(/Send a new code in/)).toBeOnTheScreen();
  });
});
