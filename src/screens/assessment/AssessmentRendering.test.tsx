import { startGroup } from '@test/assessment-phone';
import { buildEssayGroup, buildGroup, buildListeningGroup } from '@test/factories/content';
import { advanceTime } from '@test/fake-phone';
import { pressButton, typeEssay } from '@test/interactions';
import { countRenders } from '@test/render-counts';

const advanceOneSecond = () => advanceTime(1_000);

test('typing in a 2,000-word essay re-renders only the editor', async () => {
  const text = 'word '.repeat(1_998);
  await startGroup(buildEssayGroup());
  await typeEssay(text);
  await typeEssay(`${text} `);

  const counts = await countRenders(
    ['a', 'a ', 'a b'].map((ending) => () => typeEssay(text + ending)),
  );

  expect(counts).toEqual({ EssayEditor: 3 });
});

test('a timer tick re-renders only the timer', async () => {
  await startGroup(buildGroup());
  await advanceOneSecond();

  expect(await countRenders([advanceOneSecond, advanceOneSecond, advanceOneSecond])).toEqual({
    GroupTimer: 3,
  });
});

test('a playback tick also re-renders only the audio card', async () => {
  await startGroup(buildListeningGroup());
  await pressButton('Play');
  await advanceOneSecond();

  expect(await countRenders([advanceOneSecond, advanceOneSecond, advanceOneSecond])).toEqual({
    GroupTimer: 3,
    PlayOnceAudio: 3,
  });
});
