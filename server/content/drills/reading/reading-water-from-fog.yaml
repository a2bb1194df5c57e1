id: reading-water-from-fog
title: Water from fog
criterion: reading_main_ideas
band: 5
minutes: 10
summary: Match a heading to the point of each paragraph.
introduction: Choose a heading for each paragraph, then answer two questions. There are more headings than you need. The
  people and places named in this passage are invented.
passage:
  - The village of Alto Sereno stands on a dry hillside, twelve kilometres from the sea. In most years it rains on only
    three or four days. There is no river, and the old well dried up long ago. Until recently, all the village's water arrived
    by lorry once a week. It was expensive, and when the road was blocked it did not arrive at all. Families often had to
    choose between cooking and washing.
  - One thing the village does have is fog, which rolls in from the sea on most mornings. A local teacher, Inés Barral,
    was walking to work one day when she noticed drops of water running down a wire fence. The ground below the fence was
    green, although the rest of the hill was brown. If a few wires could catch that much water, she thought, something larger
    might supply a whole family.
  - The equipment that the village now uses is simple. A large plastic net is stretched between two poles, facing the wind.
    As fog passes through it, tiny drops stick to the threads. These join together, become heavy and fall into a channel
    at the bottom. From there, the water runs downhill through a pipe to a tank. No pump or electricity is needed.
  - Today there are thirty nets, and daily life is very different. Families spend half as much on water as they did before.
    Most houses have a small vegetable garden, so meals are healthier, and two sisters have started a business selling tomatoes.
    Children no longer miss lessons in order to wait in line for the lorry.
  - However, the nets cannot simply be put up and forgotten. Strong winds tear holes in them, and dust blocks the pipes.
    Every Saturday, a team of four villagers climbs the hill to sew up the holes and clean the channels. Each family takes
    a turn, and everyone pays a small amount each month towards spare parts.
  - Visitors from other dry regions often ask whether they could do the same. Barral tells them to be careful. The method
    works only where there is thick fog for much of the year, a steady wind and high ground close to people's homes. A village
    just forty kilometres inland tried it and collected almost nothing. She advises testing one small net for a full year
    before buying any more.
option_lists:
  headings:
    title: List of headings
    options:
      - The benefits for local people
      - How the system works
      - Where the idea came from
      - The need for regular care
      - Building a better road
      - Not a solution for every place
      - Teaching children about the weather
      - Living with too little water
items:
  - id: q1
    question_type: matching_headings
    difficulty_band: 4.5
    prompt: Choose the heading for paragraph A.
    option_list: headings
    answer: H
    error_type: detail_vs_main_idea
    evidence: Families often had to choose between cooking and washing.
    explanation: Every sentence shows how little water the village had. The road is only one detail, and nobody builds a
      new one.
  - id: q2
    question_type: matching_headings
    difficulty_band: 5
    prompt: Choose the heading for paragraph B.
    option_list: headings
    answer: C
    error_type: keyword_match
    evidence: If a few wires could catch that much water, she thought, something larger might supply a whole family.
    explanation: A wet fence gave Barral the idea. She is a teacher, but the paragraph is not about teaching.
  - id: q3
    question_type: matching_headings
    difficulty_band: 4.5
    prompt: Choose the heading for paragraph C.
    option_list: headings
    answer: B
    error_type: detail_vs_main_idea
    evidence: As fog passes through it, tiny drops stick to the threads.
    explanation: The paragraph follows the water from the net to the tank. It does not yet describe the benefits for people.
  - id: q4
    question_type: matching_headings
    difficulty_band: 5
    prompt: Choose the heading for paragraph D.
    option_list: headings
    answer: A
    error_type: detail_vs_main_idea
    evidence: Today there are thirty nets, and daily life is very different.
    explanation: Cheaper water, better meals and more time at school are all benefits. Children's lessons are just one example.
  - id: q5
    question_type: matching_headings
    difficulty_band: 5
    prompt: Choose the heading for paragraph E.
    option_list: headings
    answer: D
    error_type: missed_paraphrase
    evidence: the nets cannot simply be put up and forgotten
    explanation: Repairing and cleaning every Saturday is “regular care”. Pipes and channels appear again, but not to explain
      how they work.
  - id: q6
    question_type: matching_headings
    difficulty_band: 5.5
    prompt: Choose the heading for paragraph F.
    option_list: headings
    answer: F
    error_type: missed_paraphrase
    evidence: The method works only where there is thick fog for much of the year
    explanation: Nets work only in certain conditions, so they do not suit every place. Other dry regions are mentioned,
      but life there is not described.
  - id: q7
    question_type: single_choice
    difficulty_band: 5.5
    prompt: Why does the writer mention a village forty kilometres inland?
    options:
      - To show that the method can fail
      - To show how far the fog travels
      - To explain where the nets are made
      - To give an example of careful testing
    answer: A
    error_type: detail_vs_main_idea
    evidence: A village just forty kilometres inland tried it and collected almost nothing.
    explanation: That village got almost no water, which supports Barral's warning. We are not told that it tested a net
      first.
  - id: q8
    question_type: single_choice
    difficulty_band: 5
    prompt: What is the main purpose of the passage?
    options:
      - To persuade all dry regions to copy an idea
      - To describe the experience of one community
      - To report the results of a scientific experiment
      - To compare several ways of collecting water
    answer: B
    error_type: detail_vs_main_idea
    evidence: Today there are thirty nets, and daily life is very different.
    explanation: The passage follows one village from its water problem to the solution and its results. It warns that the
      idea does not work everywhere.
