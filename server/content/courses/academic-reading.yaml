id: academic-reading
title: Academic Reading
skill: R
lessons:
  - lesson-reading-main-ideas
  - lesson-reading-locating-information
  - lesson-reading-evaluating-statements
  - lesson-reading-inference
