id: academic-writing
title: Academic Writing
skill: W
lessons:
  - lesson-writing-task-achievement
  - lesson-writing-coherence-and-cohesion
  - lesson-writing-lexical-resource
  - lesson-writing-grammatical-range-and-accuracy
