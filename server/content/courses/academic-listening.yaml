id: academic-listening
title: Academic Listening
skill: L
lessons:
  - lesson-listening-detail-and-spelling
  - lesson-listening-paraphrase
  - lesson-listening-distractors
  - lesson-listening-following-structure
