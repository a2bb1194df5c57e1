import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttempt } from './factories/attempts';
import {
  buildCatalogue,
  buildDrill,
  buildEssayDrill,
  buildListeningDrill,
  buildSection,
  buildSpeakingDrill,
} from './factories/drills';
import { FakePhone } from './fake-phone';
import { pressButton, pressElement } from './interactions';

/** Returns a signed-in student's phone whose API has one drill per skill. Reading is a "must". */
export async function createPracticePhone() {
  const phone = new FakePhone();
  const drills = [buildDrill(), buildListeningDrill(), buildEssayDrill(), buildSpeakingDrill()];
  const sections = drills.map((drill) =>
    buildSection(drill, { isWeak: drill.skill === 'R', must: drill.skill === 'R' }),
  );
  for (const drill of drills) phone.api.setResponse(`GET /drills/${drill.id}`, drill);
  phone.api.setResponse('GET /drills', buildCatalogue({ sections }));
  phone.api.setResponse('GET /content/audio/listening-hall.m4a', 'audio');
  phone.api.setResponse('GET /missions', []);
  phone.api.setResponse('POST /attempts', ({ body }) => buildAttempt({ id: body.id }));
  await phone.signIn();
  return phone;
}

/** Answers both questions of the open Reading drill and submits it. */
export async function submitReadingDrill() {
  await pressElement('radio', /Not Given/);
  fireEvent.changeText(screen.getByLabelText('Question 2'), 'parks');
  await pressButton('Submit');
}
