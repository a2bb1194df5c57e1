import type { Item, ItemGroup, Option } from '@/api';

export function buildOptions(...texts: string[]): Option[] {
  return texts.map((text, index) => ({ letter: 'ABCDEFGHI'[index], text }));
}

export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    id: 'reading-bees.q1',
    number: 1,
    questionType: 'true_false_not_given',
    interaction: 'single_choice',
    heading: null,
    prompt: 'City hives produce less honey than rural hives.',
    options: buildOptions('True', 'False', 'Not Given'),
    optionListTitle: null,
    answerCount: 1,
    wordLimit: null,
    points: [],
    closing: null,
    minWordCount: null,
    speakingTime: null,
    ...overrides,
  };
}

function buildTypedItem(overrides: Partial<Item>): Item {
  return buildItem({
    questionType: 'sentence_completion',
    interaction: 'typed_gap',
    options: [],
    wordLimit: { maxWordCount: 1, allowsNumber: false },
    ...overrides,
  });
}

export function buildGroup(overrides: Partial<ItemGroup> = {}): ItemGroup {
  return {
    id: 'reading-bees',
    skill: 'R',
    title: 'Urban beekeeping',
    introduction: null,
    timeLimitSeconds: null,
    passage: [
      {
        label: 'A',
        text: 'Parks flower for much of the year, so rooftop colonies often out-produce those on farmland.',
      },
    ],
    audio: null,
    figure: null,
    items: [
      buildItem(),
      buildTypedItem({ id: 'reading-bees.q2', number: 2, prompt: 'City bees feed in ___.' }),
    ],
    ...overrides,
  };
}

export function buildListeningGroup(overrides: Partial<ItemGroup> = {}): ItemGroup {
  return buildGroup({
    id: 'listening-hall',
    skill: 'L',
    title: 'Booking a hall',
    passage: [],
    audio: { fileName: 'listening-hall.m4a', byteSize: 480_000, durationSeconds: 120 },
    items: [
      buildTypedItem({
        id: 'listening-hall.q1',
        prompt: 'The hall is free from ___ on Saturday.',
        wordLimit: { maxWordCount: 1, allowsNumber: true },
      }),
    ],
    ...overrides,
  });
}

export function buildEssayGroup(overrides: Partial<ItemGroup> = {}): ItemGroup {
  return buildGroup({
    id: 'writing-traffic',
    skill: 'W',
    title: 'City traffic',
    passage: [],
    items: [
      buildItem({
        id: 'writing-traffic.q1',
        questionType: 'writing_task_2',
        interaction: 'essay',
        prompt: 'Should drivers pay to enter city centres?',
        options: [],
        minWordCount: 250,
      }),
    ],
    ...overrides,
  });
}

export function buildSpeakingGroup(overrides: Partial<ItemGroup> = {}): ItemGroup {
  return buildGroup({
    id: 'speaking-skill',
    skill: 'S',
    title: 'A skill you learned',
    passage: [],
    items: [
      buildItem({
        id: 'speaking-skill.q1',
        questionType: 'speaking_part_2',
        interaction: 'recording',
        prompt: 'Describe a skill you learned from an older person.',
        options: [],
        points: ['what the skill is', 'who taught you'],
        closing: 'and explain why it matters to you.',
        speakingTime: { preparationSeconds: 60, speakingSeconds: 120 },
      }),
    ],
    ...overrides,
  });
}
