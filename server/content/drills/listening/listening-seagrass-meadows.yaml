id: listening-seagrass-meadows
title: Seagrass meadows
criterion: listening_paraphrase
band: 7
minutes: 7
summary: Follow a lecture when the summary rewords every point.
introduction: You will hear part of a marine biology lecture about seagrass.
script:
  part: 4
  speakers: {Lecturer: rms}
  lines:
    - speaker: Lecturer
      text: Seagrass is often mistaken for seaweed, but the two are quite different. Its ancestors grew on land, and it has held on to a feature that gives those origins away. Even when completely under water, it produces flowers.
    - speaker: Lecturer
      text: To see why it matters, take Carrick Sound, which lost its meadow forty years ago. The village, on its rock, was safe enough. But with nothing to act as a brake on the waves, the sea began eating away at the road.
    - speaker: Lecturer
      text: Fishing suffered too. Lobsters were as plentiful as ever, but the boats that went after prawns came home a little emptier each year.
    - speaker: Lecturer
      text: As for why the plants died, a nearby farm took the blame at the time. These days, the finger points at a factory, whose waste clouded the water and starved them of light.
    - speaker: Lecturer
      text: Let me turn to the project to bring the meadow back. In the first year, the team simply scattered seed from a boat. They had worried about storms, and about whether the seed was healthy, but in the event, most of it ended up as a meal for crabs.
    - speaker: Lecturer
      text: So they switched to planting it in small cloth bags. That worked, and the materials cost next to nothing. The catch is that every bag must be filled and tied by hand, so that a modest patch swallows up hundreds of hours.
    - speaker: Lecturer
      text: Local boat owners were wary at first, assuming that they'd be shut out of the bay. Once it was clear that they'd only be asked to tie up to floats instead of dropping anchor, they became some of the project's loudest champions.
    - speaker: Lecturer
      text: The new meadow is doing well, and it's tempting to conclude that whatever we destroy can be put back. But it may be decades before it does all that an old one does. Given a limited budget, I would spend it on holding on to what we still have.
items:
  - id: q1
    question_type: summary_completion
    difficulty_band: 6.5
    heading: Seagrass and why it matters
    prompt: The ___ of seagrass are evidence that it evolved from land plants.
    accepted_answers: [flowers]
    max_word_count: 1
    error_type: missed_paraphrase
    evidence: it has held on to a feature that gives those origins away. Even when completely under water, it produces flowers.
    explanation: “Gives those origins away” means “shows where it came from”, not that something was lost. The feature is its flowers.
  - id: q2
    question_type: summary_completion
    difficulty_band: 6.5
    prompt: At Carrick Sound, the loss of seagrass led to erosion of the ___.
    accepted_answers: [road]
    max_word_count: 1
    error_type: missed_paraphrase
    evidence: the sea began eating away at the road
    explanation: “Eating away at” describes erosion. The village and its rock were safe.
  - id: q3
    question_type: summary_completion
    difficulty_band: 7
    prompt: There was also a gradual decline in catches of ___.
    accepted_answers: [prawns]
    max_word_count: 1
    error_type: missed_paraphrase
    evidence: the boats that went after prawns came home a little emptier each year
    explanation: “A little emptier each year” is a gradual decline. “As plentiful as ever” means that lobsters did not decline.
  - id: q4
    question_type: summary_completion
    difficulty_band: 7
    prompt: The loss of the meadow is now attributed to a ___.
    accepted_answers: [factory]
    max_word_count: 1
    error_type: missed_paraphrase
    evidence: These days, the finger points at a factory
    explanation: “The finger points at” means “is attributed to”. The farm was blamed in the past.
  - id: q5
    question_type: single_choice
    difficulty_band: 6.5
    prompt: Why did the first attempt at Carrick Sound fail?
    options:
      - The seed quality was poor.
      - Wildlife consumed the seed.
      - Rough weather carried the seed away.
    answer: B
    error_type: missed_paraphrase
    evidence: most of it ended up as a meal for crabs
    explanation: “A meal for crabs” means that animals ate it. Storms and unhealthy seed were only worries.
  - id: q6
    question_type: single_choice
    difficulty_band: 7
    prompt: What is the drawback of the second method?
    options:
      - It relies on costly supplies.
      - The plants take longer to grow.
      - It is labour-intensive.
    answer: C
    error_type: missed_paraphrase
    evidence: every bag must be filled and tied by hand, so that a modest patch swallows up hundreds of hours
    explanation: Hundreds of hours of work by hand is “labour-intensive”. The hours are people’s working time, not growing time.
  - id: q7
    question_type: single_choice
    difficulty_band: 7
    prompt: What worried the boat owners at first?
    options:
      - Being denied access to the area
      - Having to give up their anchors
      - Paying for new equipment
    answer: A
    error_type: missed_paraphrase
    evidence: wary at first, assuming that they'd be shut out of the bay
    explanation: Being “shut out of the bay” is losing access to it. They were happy to use floats instead of anchors, and cost is not mentioned.
  - id: q8
    question_type: single_choice
    difficulty_band: 8
    prompt: What reservation does the lecturer have about the new meadow?
    options:
      - It could easily be destroyed again.
      - It is not yet fully functional.
      - It has exceeded its budget.
    answer: B
    error_type: missed_paraphrase
    evidence: it may be decades before it does all that an old one does
    explanation: A meadow that does not yet do “all that an old one does” is not fully functional. The “limited budget” is about future choices, not overspending.
