import { screen } from '@testing-library/react-native';

import {
  buildEssayGroup,
  buildGroup,
  buildItem,
  buildListeningGroup,
  buildOptions,
} from '@test/factories/content';
import { fakeAudio } from '@test/fake-audio';
import { advanceTime, FakePhone } from '@test/fake-phone';
import { pressButton, pressElement, typeEssay } from '@test/interactions';
import { renderPlayer } from '@test/render-player';

const OPTIONS = buildOptions('Cost', 'Noise', 'Space');

function renderItem(overrides) {
  return renderPlayer(
    buildGroup({ items: [buildItem({ id: 'q1', options: OPTIONS, ...overrides })] }),
  );
}

describe('keyed items', () => {
  const chooseTwo = {
    questionType: 'multiple_choice',
    interaction: 'multiple_choice',
    answerCount: 2,
  };

  test('a second single choice replaces the first', async () => {
    const { getLatestDraft } = await renderItem({});

    await pressElement('radio', 'A. Cost');
    await pressElement('radio', 'C. Space');

    expect(getLatestDraft().answers).toEqual({ q1: ['C'] });
  });

  test('Choose TWO refuses a third option and says why', async () => {
    const { getLatestDraft } = await renderItem(chooseTwo);

    for (const name of ['A. Cost', 'B. Noise', 'C. Space']) await pressElement('checkbox', name);

    expect(getLatestDraft().answers).toEqual({ q1: ['A', 'B'] });
    expect(screen.getByText(/You have already chosen 2/)).toBeOnTheScreen();
  });

  test('Choose TWO removes an option that is pressed again', async () => {
    const { getLatestDraft } = await renderItem(chooseTwo);

    for (const name of ['A. Cost', 'B. Noise', 'A. Cost']) await pressElement('checkbox', name);

    expect(getLatestDraft().answers).toEqual({ q1: ['B'] });
  });

  test('submitting one option of a Choose TWO asks first', async () => {
    await renderItem(chooseTwo);
    await pressElement('checkbox', 'A. Cost');

    await pressButton('Submit');

    expect(screen.getByText(/^Question 1 asks for TWO answers/)).toBeOnTheScreen();
  });

  test('a matching item shows the option chosen in its sheet', async () => {
    await renderItem({ questionType: 'matching_headings', interaction: 'matching' });

    await pressButton('Question 1: Choose an answer');
    await pressElement('radio', 'B. Noise');

    expect(screen.getByRole('button', { name: 'Question 1: Noise' })).toBeCollapsed();
  });

  test('a typed item states its word limit and turns off spelling help', async () => {
    await renderPlayer(buildGroup());

    expect(screen.getByText('Question 2 · Write ONE WORD ONLY')).toBeOnTheScreen();
    expect(screen.getByLabelText('Question 2').props).toMatchObject({
      autoCorrect: false,
      spellCheck: false,
    });
  });

  test('submitting with a blank asks first and names the question', async () => {
    const { onSubmit } = await renderPlayer(buildGroup());
    await pressElement('radio', 'B. False');

    await pressButton('Submit');

    expect(screen.getByText(/^Question 2 has no answer/)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });
});

describe('practice audio', () => {
  const audioRoute = 'GET /content/audio/listening-hall.m4a';

  async function playAudio(durationMs: number) {
    const phone = new FakePhone();
    phone.api.setResponse(audioRoute, 'audio');
    await renderPlayer(buildListeningGroup(), phone);
    await pressButton('Play');
    await advanceTime(durationMs);
  }

  test('audio plays with the silent switch on', async () => {
    await playAudio(0);

    expect(fakeAudio.mode).toMatchObject({ playsInSilentMode: true, allowsRecording: false });
  });

  test('the rewind button goes back five seconds', async () => {
    await playAudio(12_000);

    await pressButton('Back 5 seconds');

    expect(fakeAudio.players[0].currentTime).toBe(7);
  });

  test('the speed button selects the next rate', async () => {
    await playAudio(0);

    await pressButton('Speed: 1×');

    expect(fakeAudio.players[0].playbackRate).toBe(1.25);
  });

  test('audio that has ended plays again from the start', async () => {
    await playAudio(121_000);

    await pressButton('Play');
    await advanceTime(2_000);

    expect(screen.getByText('0:02 / 2:00')).toBeOnTheScreen();
  });

  test('a failed download can be retried', async () => {
    const { phone } = await renderPlayer(buildListeningGroup());
    phone.api.setResponse(audioRoute, 'audio');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
  });
});

describe('essays', () => {
  test('the editor counts words against the minimum and confirms the save', async () => {
    await renderPlayer(buildEssayGroup());

    await typeEssay('I don’t agree.');

    expect(screen.getByText('3 / 250 words')).toBeOnTheScreen();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('a failed save is shown and keeps the text', async () => {
    const { onChange } = await renderPlayer(buildEssayGroup());
    onChange.mockRejectedValue(new Error('The disk is full.'));

    await typeEssay('I agree.');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('I agree.');
  });

  test('an essay with no words is refused with a message', async () => {
    const { onSubmit } = await renderPlayer(buildEssayGroup());
    await typeEssay(' … ');

    await pressButton('Submit');

    expect(screen.getByText(/Write at least one word/)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test.each([
    ['2,001 words', 'word '.repeat(2_001), /2,000 words. Remove 1 word /],
    ['20,005 characters', 'a'.repeat(20_005), /20,000 characters. Remove 5 characters/],
  ])(
    'an essay of %s is kept whole but cannot be submitted',
    async (_size, text, expectedMessage) => {
      const { getLatestDraft } = await renderPlayer(buildEssayGroup());

      await typeEssay(text);

      expect(getLatestDraft().text).toBe(text);
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    },
  );
});
