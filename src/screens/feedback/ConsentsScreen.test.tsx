import { fireEvent, screen } from '@testing-library/react-native';

import { buildConsent, buildConsents } from '@test/factories/consents';
import { buildEssayGroup } from '@test/factories/content';
import { buildDrill } from '@test/factories/drills';
import { createApiError } from '@test/fake-api';
import { advanceTime, FakePhone } from '@test/fake-phone';

const SETTINGS_PATH = 'menu/ai-data-sharing';
const DRILL_PATH = 'drills/writing-traffic';
const UPDATE_ROUTE = 'PUT /consents/writing_ai';

async function signInStudent(consents) {
  const phone = new FakePhone();
  let [writingConsent] = consents;
  phone.api.setResponse('GET /consents', () => [writingConsent, consents[1]]);
  phone.api.setResponse(UPDATE_ROUTE, ({ body }) => {
    writingConsent = buildConsent({ granted: body.granted, changedAt: '2027-01-08T12:00:00Z' });
    return writingConsent;
  });
  phone.api.setResponse(
    'GET /drills/writing-traffic',
    buildDrill({ id: 'writing-traffic', skill: 'W', isProductive: true, group: buildEssayGroup() }),
  );
  await phone.signIn();
  await advanceTime(0);
  return phone;
}

function findWritingSwitch() {
  return screen.findByRole('switch', { name: /Writing feedback/ });
}

async function toggleWritingConsent() {
  fireEvent.press(await findWritingSwitch());
  await advanceTime(0);
}

function findPlayer() {
  return screen.findByRole('tab', { name: 'Your answer' });
}

describe('AI data sharing', () => {
  test('a grant names the text version and covers only its own skill', async () => {
    const phone = await signInStudent(buildConsents());
    await phone.openApp(SETTINGS_PATH);

    await toggleWritingConsent();

    expect(await screen.findByText('On since 8 January 2027')).toBeOnTheScreen();
    expect(phone.api.getRequests(UPDATE_ROUTE)[0].body).toEqual({
      granted: true,
      textVersion: '1',
    });
    expect(phone.userServices.consents.hasConsent('W')).toBe(true);
    expect(phone.userServices.consents.hasConsent('S')).toBe(false);
  });

  test("a withdrawal shows the server's date", async () => {
    const phone = await signInStudent(buildConsents({ granted: true }));
    await phone.openApp(SETTINGS_PATH);

    await toggleWritingConsent();

    expect(await screen.findByText('Off since 8 January 2027')).toBeOnTheScreen();
  });

  test('an offline grant fails and is not sent later', async () => {
    const phone = await signInStudent(buildConsents());
    await phone.openApp(SETTINGS_PATH);
    await phone.setOnline(false);

    await toggleWritingConsent();
    await phone.setOnline(true);

    expect(await screen.findByRole('alert')).toHaveTextContent(/We cannot reach the server/);
    expect(await findWritingSwitch()).not.toBeChecked();
    expect(phone.api.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test('an offline withdrawal holds across a restart', async () => {
    const phone = await signInStudent(buildConsents({ granted: true }));
    await phone.openApp(SETTINGS_PATH);
    await phone.setOnline(false);

    await toggleWritingConsent();
    await phone.killApp();
    await phone.startServices();

    expect(phone.userServices.consents.hasConsent('W')).toBe(false);
    expect(phone.userServices.consents.hasConsent('S')).toBe(true);
  });

  test('an offline withdrawal is sent before an essay that was queued earlier', async () => {
    const phone = await signInStudent(buildConsents({ granted: true }));
    await phone.setOnline(false);
    await phone.userServices.uploadQueue.enqueueAttempt(
      {
        kind: 'drill',
        drillId: 'writing-traffic',
        versionId: 'version-1',
        group: buildEssayGroup(),
      },
      { answers: {}, text: 'Drivers should pay.', recording: null },
    );
    await phone.openApp(SETTINGS_PATH);

    await toggleWritingConsent();
    await phone.setOnline(true);

    expect(
      phone.api
        .getRequests()
        .filter(({ route }) => [UPDATE_ROUTE, 'POST /attempts'].includes(route)),
    ).toMatchObject([
      { route: UPDATE_ROUTE, body: { granted: false } },
      { route: 'POST /attempts', body: { hasAiConsent: false } },
    ]);
  });

  test('a refresh does not undo a withdrawal that the server has yet to accept', async () => {
    const phone = await signInStudent(buildConsents({ granted: true }));
    const { consents } = phone.userServices;
    phone.api.setResponse(UPDATE_ROUTE, () => Promise.reject(createApiError(503, 'server_error')));

    await consents.withdrawConsent(buildConsent({ granted: true }));
    await consents.refreshConsents();

    expect(consents.hasConsent('W')).toBe(false);
    await expect(consents.sendPendingWithdrawals()).rejects.toThrow('503');
  });

  test('a grant is sent after the unsent withdrawal that it reverses', async () => {
    const phone = await signInStudent(buildConsents({ granted: true }));
    await phone.openApp(SETTINGS_PATH);
    phone.api.isReachable = false;
    await toggleWritingConsent();

    phone.api.isReachable = true;
    await toggleWritingConsent();
    await advanceTime(60_000);

    expect(phone.api.getRequests(UPDATE_ROUTE).map(({ body }) => body.granted)).toEqual([
      false,
      true,
    ]);
  });
});

describe('the offer before a productive drill', () => {
  test('"Turn on" grants consent and opens the drill', async () => {
    const phone = await signInStudent(buildConsents());
    await phone.openApp(DRILL_PATH);

    fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

    expect(await findPlayer()).toBeOnTheScreen();
    expect(phone.userServices.consents.hasConsent('W')).toBe(true);
  });

  test('is not repeated after "Not now"', async () => {
    const phone = await signInStudent(buildConsents());
    await phone.openApp(DRILL_PATH);
    fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));
    await findPlayer();

    await phone.killApp();
    await phone.openApp(DRILL_PATH);

    expect(await findPlayer()).toBeOnTheScreen();
    expect(phone.userServices.consents.hasConsent('W')).toBe(false);
  });

  test('gives way to the drill offline, and does not interrupt it on reconnecting', async () => {
    const phone = await signInStudent(buildConsents());
    await phone.openApp(DRILL_PATH);
    await screen.findByRole('button', { name: 'Not now' });

    await phone.setOnline(false);
    await phone.setOnline(true);

    expect(await findPlayer()).toBeOnTheScreen();
  });

  test('is not made by an app that lacks the current text', async () => {
    const phone = await signInStudent(buildConsents({ currentTextVersion: '2' }));

    await phone.openApp(DRILL_PATH);

    expect(await findPlayer()).toBeOnTheScreen();
  });
});
