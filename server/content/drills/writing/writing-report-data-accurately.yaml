id: writing-report-data-accurately
title: Report data accurately
criterion: writing_task_achievement
band: 6
minutes: 10
summary: Check figures, comparisons and overviews against a chart.
introduction: You are writing a Task 1 report on this chart about an invented college. Check each sentence against the data.
figure:
  kind: bar
  title: Students at Thornwick College
  unit: students
  categories:
    - Business
    - Law
    - History
    - Science
    - Art
  series:
    - name: '2010'
      values:
        - 400
        - 250
        - 200
        - 150
        - 100
    - name: '2020'
      values:
        - 300
        - 250
        - 100
        - 450
        - 150
option_lists:
  endings:
    title: Changes
    options:
      - tripled.
      - doubled.
      - rose by half.
      - halved.
      - fell by a quarter.
      - fell by a third.
items:
  - id: q1
    question_type: sentence_completion
    difficulty_band: 5
    prompt: |-
      Type the subject.
      In 2010, ___ had more students than any other subject.
    accepted_answers:
      - Business
    max_word_count: 1
    error_type: inaccurate_data
    explanation: Business had 400 students in 2010, the highest figure that year. Science led only in 2020.
  - id: q2
    question_type: sentence_endings
    difficulty_band: 5.5
    prompt: Between 2010 and 2020, the number of Science students …
    option_list: endings
    answer: A
    error_type: inaccurate_data
    explanation: Science went from 150 to 450, which is three times as many. Doubling would give only 300.
  - id: q3
    question_type: sentence_endings
    difficulty_band: 5.5
    prompt: Between 2010 and 2020, the number of History students …
    option_list: endings
    answer: D
    error_type: inaccurate_data
    explanation: History fell from 200 to 100, so it lost half of its students. A fall of a quarter would leave 150.
  - id: q4
    question_type: sentence_endings
    difficulty_band: 6.5
    prompt: Between 2010 and 2020, the number of Business students …
    option_list: endings
    answer: E
    error_type: inaccurate_data
    explanation: Business lost 100 of its 400 students, which is a quarter. Measure a change against the starting figure; “a third” uses the final one.
  - id: q5
    question_type: sentence_endings
    difficulty_band: 6.5
    prompt: Between 2010 and 2020, the number of Art students …
    option_list: endings
    answer: C
    error_type: inaccurate_data
    explanation: Art gained 50 students, which is half of its original 100. Doubling would give 200.
  - id: q6
    question_type: single_choice
    difficulty_band: 6
    prompt: Which sentence is the best overview?
    options:
      - Most subjects gained students, especially Science.
      - The chart compares five subjects in two years.
      - Law had 250 students in 2010 and exactly the same number in 2020.
      - Science grew most and replaced Business as the top subject.
    answer: D
    error_type: missing_overview
    explanation: The rise of Science to first place is the main change. “Most subjects gained students” sounds like an overview, but only two of the five did.
  - id: q7
    question_type: single_choice
    difficulty_band: 6
    prompt: Which sentence should NOT be in the report?
    options:
      - Only Law showed no change in numbers.
      - Science grew because it leads to better jobs.
      - Business ranked second in 2020.
      - Art was the smallest subject in 2010.
    answer: B
    error_type: off_topic
    explanation: The chart gives no reasons, so the idea about jobs is a guess. The other sentences can all be checked against the bars.
  - id: q8
    question_type: multiple_choice
    difficulty_band: 6.5
    prompt: Which TWO statements are accurate?
    options:
      - Law was the second largest subject in both years.
      - History came last in both years.
      - Science was ahead of Law in 2010.
      - Art overtook History.
      - Business stayed ahead of Law.
    answers:
      - D
      - E
    error_type: inaccurate_data
    explanation: Art moved above History, and Business was above Law in both years. Law was second in 2010 but only third in 2020.
  - id: q9
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      A student wrote: “In 2020, 300% of students chose Business.”
      What is wrong?
    options:
      - The verb tense
      - The year
      - The unit
      - The subject
    answer: C
    error_type: inaccurate_data
    explanation: The chart counts students, so the sentence should say “300 students”, not “300%”. The year and the subject match the chart.
  - id: q10
    question_type: single_choice
    difficulty_band: 7
    prompt: Which sentence compares the two falls accurately?
    options:
      - Business and History lost equal numbers of students.
      - Business lost more students than History did.
      - History lost twice as many students as Business.
      - Business and History shrank by exactly the same percentage.
    answer: A
    error_type: inaccurate_data
    explanation: "Each subject lost 100 students. The percentages differ: this was 25% of Business but 50% of History."
