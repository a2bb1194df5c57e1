import type { Criterion, Skill } from '@/api';

/** The 16 criteria. Their names are English in every language, so they are not translation keys. */
export const CRITERIA: Record<Criterion, { skill: Skill; name: string }> = {
  listening_detail_and_spelling: { skill: 'L', name: 'Detail and Spelling' },
  listening_paraphrase: { skill: 'L', name: 'Paraphrase' },
  listening_distractors: { skill: 'L', name: 'Distractors' },
  listening_following_structure: { skill: 'L', name: 'Following Structure' },
  reading_main_ideas: { skill: 'R', name: 'Main Ideas' },
  reading_locating_information: { skill: 'R', name: 'Locating Information' },
  reading_evaluating_statements: { skill: 'R', name: 'Evaluating Statements' },
  reading_inference: { skill: 'R', name: 'Inference' },
  writing_task_achievement: { skill: 'W', name: 'Task Achievement' },
  writing_coherence_and_cohesion: { skill: 'W', name: 'Coherence and Cohesion' },
  writing_lexical_resource: { skill: 'W', name: 'Lexical Resource' },
  writing_grammatical_range_and_accuracy: { skill: 'W', name: 'Grammatical Range and Accuracy' },
  speaking_fluency_and_coherence: { skill: 'S', name: 'Fluency and Coherence' },
  speaking_lexical_resource: { skill: 'S', name: 'Lexical Resource' },
  speaking_grammatical_range_and_accuracy: { skill: 'S', name: 'Grammatical Range and Accuracy' },
  speaking_pronunciation: { skill: 'S', name: 'Pronunciation' },
};

export function listSkillCriteria(skill: Skill): Criterion[] {
  const criteria = Object.keys(CRITERIA) as Criterion[];
  return criteria.filter((criterion) => CRITERIA[criterion].skill === skill);
}
