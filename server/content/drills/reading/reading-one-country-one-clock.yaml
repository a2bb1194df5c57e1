id: reading-one-country-one-clock
title: One country, one clock
criterion: reading_main_ideas
band: 5.5
minutes: 10
summary: Follow the stages of a story and name each one.
introduction: Choose a heading for each paragraph, then answer two questions. There are more headings than you need.
passage:
  - Two hundred years ago, every town in Britain set its clocks by the sun. Because the sun reaches its highest point later
    as you travel west, noon in Bristol came about ten minutes after noon in London. Hardly anyone found this inconvenient.
    The journey between the two cities took many hours by horse and coach, and few watches were accurate enough for ten
    minutes to matter.
  - The railways changed that. Trains could cross the country quickly, passing through a different local time at almost
    every station. Timetables became difficult to write and even harder to read. Passengers who trusted the town clock might
    reach the platform to find that their train had left. More seriously, if railway workers did not agree on the time,
    it was harder to keep trains a safe distance apart.
  - In 1840, the Great Western Railway decided to use London time at its stations, and most other companies did the same
    within about ten years. At first, the correct time had to be carried along the line on a watch. From 1852, however,
    signals were sent by electric telegraph from the Royal Observatory at Greenwich, so that distant clocks could all be
    checked at the same moment.
  - Some towns did not welcome the new system. Their people saw no reason why a railway company, or the capital, should
    tell them when it was midday. For years they kept their own time, even though the station used another. In Bristol,
    one public clock was given two minute hands, one for London and one for the city itself. It can still be seen today.
  - The government was surprisingly slow to act. By the middle of the 1850s, nearly all public clocks showed London time,
    but the courts continued to treat local time as the correct one. This led to arguments about exactly when an office
    should open or a trial should begin. Only in 1880 did Parliament make Greenwich time the official standard for the whole
    of Great Britain.
  - Other nations faced the same difficulty on a larger scale. North America was far too wide for a single time, so in 1883
    its railway companies divided it into zones, each one hour apart. A year later, an international conference in Washington
    chose Greenwich as the starting line for measuring longitude. Over the following decades, country after country set
    its clocks in relation to that line.
option_lists:
  headings:
    title: List of headings
    options:
      - The law finally catches up
      - Improvements in the making of watches
      - An industry finds its own solution
      - The high cost of a new technology
      - A famous railway accident
      - Confusion created by faster travel
      - The idea spreads around the world
      - Local resistance to change
      - A difference that caused little trouble
items:
  - id: q1
    question_type: matching_headings
    difficulty_band: 5.5
    prompt: Choose the heading for paragraph A.
    option_list: headings
    answer: I
    error_type: detail_vs_main_idea
    evidence: Hardly anyone found this inconvenient.
    explanation: Towns had different times, but it did not matter. Watches are a detail, and nothing is said about improving
      them.
  - id: q2
    question_type: matching_headings
    difficulty_band: 5
    prompt: Choose the heading for paragraph B.
    option_list: headings
    answer: F
    error_type: detail_vs_main_idea
    evidence: Timetables became difficult to write and even harder to read.
    explanation: Fast trains made local times confusing. Safety is mentioned, but no accident is described.
  - id: q3
    question_type: matching_headings
    difficulty_band: 6
    prompt: Choose the heading for paragraph C.
    option_list: headings
    answer: C
    error_type: missed_paraphrase
    evidence: the Great Western Railway decided to use London time at its stations, and most other companies did the same
    explanation: The railway companies are the “industry”, and one shared time was their solution. The telegraph was new,
      but its cost is not mentioned.
  - id: q4
    question_type: matching_headings
    difficulty_band: 5
    prompt: Choose the heading for paragraph D.
    option_list: headings
    answer: H
    error_type: missed_paraphrase
    evidence: Some towns did not welcome the new system.
    explanation: Keeping their own time was a way of resisting. The clock with two minute hands is only an example.
  - id: q5
    question_type: matching_headings
    difficulty_band: 5.5
    prompt: Choose the heading for paragraph E.
    option_list: headings
    answer: A
    error_type: missed_paraphrase
    evidence: Only in 1880 did Parliament make Greenwich time the official standard
    explanation: The law changed long after the clocks did. The arguments here came from slow government, not from faster
      travel.
  - id: q6
    question_type: matching_headings
    difficulty_band: 5
    prompt: Choose the heading for paragraph F.
    option_list: headings
    answer: G
    error_type: detail_vs_main_idea
    evidence: country after country set its clocks in relation to that line
    explanation: The paragraph moves from Britain to other nations. Railway companies appear again, but only as one step
      in that story.
  - id: q7
    question_type: single_choice
    difficulty_band: 5.5
    prompt: Why does the writer mention the clock with two minute hands?
    options:
      - To show that two systems were in use together
      - To explain how the telegraph worked
      - To praise the skill of Bristol's clockmakers
      - To prove that old clocks were inaccurate
    answer: A
    error_type: detail_vs_main_idea
    evidence: one public clock was given two minute hands, one for London and one for the city itself
    explanation: The clock showed both local time and London time. The two hands were deliberate, not a sign of a bad clock.
  - id: q8
    question_type: single_choice
    difficulty_band: 6
    prompt: What is the passage mainly about?
    options:
      - How London came to control Britain's railway network
      - How a new form of transport led to shared time
      - Why scientists began to study the sun
      - Why early trains were so often late
    answer: B
    error_type: detail_vs_main_idea
    evidence: The railways changed that.
    explanation: Every paragraph is a step from local time to standard time, and railways began the change. London supplied
      the time, but it is not said to control the railways.
