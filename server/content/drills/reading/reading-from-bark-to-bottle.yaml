id: reading-from-bark-to-bottle
title: From bark to bottle
criterion: reading_locating_information
band: 5.5
minutes: 10
summary: Follow a process in the text to complete a flow chart.
introduction: Read the passage, complete the flow chart and answer the questions. The factory in this passage is invented.
passage:
  - Most trees die if their bark is removed. The cork oak, which grows around the western Mediterranean and in Portugal,
    is unusual because it simply produces a new layer. This thick, light covering protects the tree from fire, a common
    danger in the region's hot summers. A cork oak is about twenty-five years old when it is first harvested, and it must
    then be left for at least nine years before the next harvest. It may live for two centuries.
  - The harvest takes place between May and August, when the bark comes away most easily. Using axes, workers must cut
    deeply enough to free the bark without touching the living wood underneath. Afterwards, a number is painted on each
    trunk to record the year. In the forest belonging to the Valdouro factory, tractors have been tested, but the workers
    still prefer to carry the bark out on mules.
  - At the factory, the curved sheets of bark are left outdoors for six months. They used to be piled on bare earth, but
    they now rest on concrete, which keeps them cleaner. Next, the sheets are boiled for an hour. This removes dirt and
    insects, and it also makes the cork flatter and softer. After resting in a cellar for a few days, the sheets are cut
    into strips, and bottle stoppers are punched out of them.
  - Not every stopper is good enough to sell. First, cameras examine each one for cracks, at a speed that no person could
    match. Of the factory's sixty workers, fourteen are trained to check the smell of those that pass, since a single bad
    cork can spoil the contents of a bottle. The stoppers are then printed with the customer's name. Finally, they are
    given a thin coat of wax so that they will slide in and out easily, and they are packed in bags.
  - Only about a quarter of the bark at Valdouro ends up as stoppers, but nothing is thrown away. The larger leftover pieces
    are broken up and pressed into floor tiles, which are popular in libraries because they reduce noise. Even the dust
    is collected and burned to heat the factory's water.
  - The forests themselves are valuable too. They shelter eagles and many smaller birds, and farmers keep pigs beneath the
    trees. Conservation groups therefore encourage shoppers to choose natural cork. As long as the bark can be sold, they
    argue, landowners have a good reason to leave the trees standing.
figure:
  kind: process
  title: Making stoppers at Valdouro
  steps:
    - Bark is taken out of the forest by {q1}
    - Sheets are stored on {q2}
    - Sheets are boiled, then left in a {q3}
    - Stoppers are punched out
    - Damage is found by {q4}
    - Stoppers are covered with {q5}
items:
  - id: q1
    question_type: flow_chart_completion
    difficulty_band: 5.5
    prompt: Bark is taken out of the forest by ___.
    accepted_answers:
      - mules
      - mule
    max_word_count: 1
    error_type: keyword_match
    evidence: tractors have been tested, but the workers still prefer to carry the bark out on mules
    explanation: The workers use mules. Tractors have only been tested, and axes are for cutting.
  - id: q2
    question_type: flow_chart_completion
    difficulty_band: 5.5
    prompt: Sheets are stored on ___.
    accepted_answers:
      - concrete
    max_word_count: 1
    error_type: keyword_match
    evidence: They used to be piled on bare earth, but they now rest on concrete
    explanation: “Now” shows the present method. Earth was used in the past.
  - id: q3
    question_type: flow_chart_completion
    difficulty_band: 5
    prompt: Sheets are boiled, then left in a ___.
    accepted_answers:
      - cellar
    max_word_count: 1
    error_type: missed_paraphrase
    evidence: After resting in a cellar for a few days
    explanation: “Resting” means being left for a time. The sheets are outdoors before they are boiled, and in a cellar
      afterwards.
  - id: q4
    question_type: flow_chart_completion
    difficulty_band: 6
    prompt: Damage is found by ___.
    accepted_answers:
      - cameras
    max_word_count: 1
    error_type: missed_paraphrase
    evidence: cameras examine each one for cracks
    explanation: Cracks are damage, and cameras look for them. The staff check the smell instead.
  - id: q5
    question_type: flow_chart_completion
    difficulty_band: 5.5
    prompt: Stoppers are covered with ___.
    accepted_answers:
      - wax
    max_word_count: 1
    error_type: missed_paraphrase
    evidence: they are given a thin coat of wax
    explanation: To be given a “coat” of something is to be covered with it. Bags are only for packing.
  - id: q6
    question_type: short_answer
    difficulty_band: 5
    prompt: How many people test the smell of the stoppers?
    accepted_answers:
      - 14 (people)
      - fourteen (people)
      - 14 workers
      - fourteen workers
    max_word_count: 2
    allows_number: true
    error_type: number_or_date
    evidence: fourteen are trained to check the smell of those that pass
    explanation: Fourteen people check the smell. Sixty is the number of workers in the whole factory.
  - id: q7
    question_type: short_answer
    difficulty_band: 6
    prompt: Which waste material does the factory use as fuel?
    accepted_answers:
      - (the) dust
      - cork dust
    max_word_count: 2
    error_type: missed_paraphrase
    evidence: Even the dust is collected and burned to heat the factory's water.
    explanation: Something burned for heat is a fuel. The larger pieces become tiles instead.
  - id: q8
    question_type: short_answer
    difficulty_band: 5
    prompt: Which farm animals live in the cork forests?
    accepted_answers:
      - pigs
    max_word_count: 1
    error_type: wrong_location
    evidence: farmers keep pigs beneath the trees
    explanation: Farmers keep pigs there. Eagles live in the forests too, but they are wild.
