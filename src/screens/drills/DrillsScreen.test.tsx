import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildDrill, buildListeningDrill, buildMission } from '@test/factories/drills';
import { fakeAudio } from '@test/fake-audio';
import type { FakePhone } from '@test/fake-phone';
import { pressButton, pressElement } from '@test/interactions';
import { createPracticePhone, submitReadingDrill } from '@test/practice-phone';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createPracticePhone();
});

async function listSectionTitles() {
  await screen.findByRole('radio', { name: 'All' });
  const [, ...sectionHeadings] = screen.getAllByRole('heading');
  return sectionHeadings.map((heading) => heading.props.children);
}

describe('filters', () => {
  test.each([
    ['Weak points', 'Evaluating Statements'],
    ['Writing', 'Task Achievement'],
  ])('the %s chip leaves only %s', async (chipLabel, expectedTitle) => {
    await phone.openApp('drills');

    await pressElement('radio', chipLabel);

    expect(await listSectionTitles()).toEqual([expectedTitle]);
  });

  test('the criterion parameter selects that criterion', async () => {
    await phone.openApp('drills?criterion=speaking_fluency_and_coherence');

    expect(await listSectionTitles()).toEqual(['Fluency and Coherence']);
    expect(screen.getByRole('radio', { name: 'Fluency and Coherence' })).toBeChecked();
  });

  test('an unknown criterion parameter filters nothing', async () => {
    await phone.openApp('drills?criterion=unknown');

    expect(await listSectionTitles()).toHaveLength(4);
  });

  test('the Downloaded chip leaves only downloaded drills', async () => {
    await phone.openApp('drills');
    await pressButton('Download: Booking a hall, 484 KB');

    await pressElement('radio', 'Downloaded');

    expect(await listSectionTitles()).toEqual(['Detail and Spelling']);
  });
});

describe('downloads', () => {
  async function downloadOldVersion() {
    const oldDrill = buildDrill({ versionId: 'version-0' });
    phone.api.setResponse('GET /drills/reading-bees', oldDrill);
    await phone.userServices.downloads.downloadDrills([oldDrill]);
    phone.api.setResponse('GET /drills/reading-bees', buildDrill());
  }

  test.each([
    ['online', 'version-1'],
    ['offline', 'version-0'],
  ])('an outdated download opened %s plays %s', async (connectivity, expectedVersionId) => {
    await downloadOldVersion();
    await phone.openApp('drills');
    await screen.findByRole('button', { name: /^Update download/ });
    await phone.setOnline(connectivity === 'online');

    await pressButton(/^Urban beekeeping/);
    await submitReadingDrill();
    await phone.setOnline(true);

    expect(phone.api.getRequests('POST /attempts')[0].body.versionId).toBe(expectedVersionId);
  });

  test('Remove all empties the Downloads screen', async () => {
    await phone.userServices.downloads.downloadDrills([buildDrill(), buildListeningDrill()]);
    await phone.openApp('menu/downloads');
    expect(await screen.findByText('2 drills · 488 KB')).toBeOnTheScreen();

    await pressButton('Remove all');
    await pressButton('Remove');

    expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
  });
});

describe('offline with a downloaded mission and an empty query cache', () => {
  beforeEach(async () => {
    const drills = [buildDrill(), buildListeningDrill()];
    const mission = buildMission({ drills: drills.map((drill) => ({ ...drill, isDone: false })) });
    phone.api.setResponse('GET /missions', [mission]);
    await phone.openApp('missions/mission-1');
    await pressButton(/Download · 488 KB/);
    await screen.findByText('Ready to use offline');
    await phone.killApp();
    await AsyncStorage.removeItem('bandstep:student-1:query-cache');
    await phone.setOnline(false);
    await phone.openApp('drills');
  });

  test('the Drills tab lists the downloads', async () => {
    expect(await listSectionTitles()).toEqual(['Evaluating Statements', 'Detail and Spelling']);
  });

  test('the mission advances to a drill whose audio plays', async () => {
    await pressButton(/Mission: Reading to 6.0/);
    await pressButton('Start drill');
    await submitReadingDrill();

    await pressButton('Next drill');
    await pressButton('Play');

    expect(fakeAudio.players.at(-1)).toMatchObject({
      source: 'file:///documents/student-1/listening-hall.m4a',
      playing: true,
    });
  });

  test('the Drills tab shows a queued attempt and counts it towards the mission', async () => {
    await pressButton(/^Urban beekeeping/);
    await submitReadingDrill();

    await pressButton('Back');

    expect(await screen.findByText('1 attempt to upload')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 drills done')).toBeOnTheScreen();
  });
});

test("an earlier cycle's mission says that it has ended", async () => {
  await phone.openApp('missions/mission-0');

  expect(await screen.findByText('This mission has ended')).toBeOnTheScreen();
});
