id: academic-speaking
title: Academic Speaking
skill: S
lessons:
  - lesson-speaking-fluency-and-coherence
  - lesson-speaking-lexical-resource
  - lesson-speaking-grammatical-range-and-accuracy
  - lesson-speaking-pronunciation
