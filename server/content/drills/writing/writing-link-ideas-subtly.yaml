id: writing-link-ideas-subtly
title: Link ideas with precision
criterion: writing_coherence_and_cohesion
band: 8
minutes: 11
summary: Handle advanced links, substitution and information flow.
introduction: Several options may look natural at first. Work out the exact relation between the ideas before you answer.
option_lists:
  links:
    title: Linking phrases
    options:
      - Granted
      - To that end
      - By comparison
      - Failing that
      - If anything
      - Likewise
items:
  - id: q1
    question_type: matching_features
    difficulty_band: 7.5
    prompt: The reform did not reduce paperwork. ___, it added to it slightly.
    option_list: links
    answer: E
    error_type: linking_device
    explanation: “If anything” follows a negative and suggests that the opposite is nearer the truth. “Failing that” introduces a second choice.
  - id: q2
    question_type: matching_features
    difficulty_band: 8
    prompt: Ideally, broken appliances should be repaired. ___, they should at least be recycled.
    option_list: links
    answer: D
    error_type: linking_device
    explanation: “Failing that” means “if that is not possible” and leads to a second choice. “To that end” would make recycling a way to repair things.
  - id: q3
    question_type: matching_features
    difficulty_band: 7.5
    prompt: The city intends to halve its water use. ___, it is fitting a meter in every home.
    option_list: links
    answer: B
    error_type: linking_device
    explanation: “To that end” introduces an action taken to reach the aim just stated. “Failing that” would mean that the aim had been given up.
  - id: q4
    question_type: matching_features
    difficulty_band: 8
    prompt: The trial was a success. ___, it involved only forty patients, but every one of them recovered.
    option_list: links
    answer: A
    error_type: linking_device
    explanation: “Granted” admits a weakness before “but” returns to the main point. “Likewise” would add a similar point, not a weakness.
  - id: q5
    question_type: single_choice
    difficulty_band: 8
    prompt: The town runs a scheme ___ residents earn bus tickets by returning bottles.
    options:
      - whereas
      - whereupon
      - thereby
      - whereby
    answer: D
    error_type: linking_device
    explanation: “Whereby” means “by which” and explains how a scheme works. “Thereby” means “in that way” and cannot join a clause to a noun.
  - id: q6
    question_type: sentence_completion
    difficulty_band: 7.5
    prompt: |-
      Type the word that completes the link.
      As the population has aged, ___ too has the workforce.
    accepted_answers:
      - so
    max_word_count: 1
    error_type: referencing
    explanation: “So too has …” says that the same is true of a second subject. “Also” cannot come before “too” in this pattern.
  - id: q7
    question_type: single_choice
    difficulty_band: 8
    prompt: |-
      “The island’s economy rests on a single crop: vanilla.”
      Which next sentence moves from known information to new?
    options:
      - That dependence leaves it exposed to sudden price falls.
      - Storms are among the many threats to this plant.
      - Sudden price falls are a serious danger created by that dependence.
      - Foreign buyers can cut the price of that crop overnight.
    answer: A
    error_type: paragraph_structure
    explanation: “That dependence” sums up what the reader already knows, and the new idea comes last. The other sentences open with something new and refer back only at the end.
  - id: q8
    question_type: single_choice
    difficulty_band: 8.5
    prompt: |-
      Choose the noun that sums up the first sentence.
      The minister accepted that her critics were right about the cost, while defending the rest of the plan. This ___ did little to silence them.
    options:
      - allegation
      - capitulation
      - concession
      - rebuttal
    answer: C
    error_type: referencing
    explanation: Accepting one of your opponents’ points is a “concession”. A “capitulation” is a complete surrender, but she still defended most of the plan.
  - id: q9
    question_type: multiple_choice
    difficulty_band: 8.5
    prompt: |-
      Which TWO can fill the gap?
      These objections ___, the proposal deserves a trial.
    options:
      - despite
      - notwithstanding
      - regardless of
      - nevertheless
      - aside
    answers:
      - B
      - E
    error_type: linking_device
    explanation: “Notwithstanding” and “aside” can both follow the noun phrase that they set to one side. “Despite” and “regardless of” must come before it.
  - id: q10
    question_type: single_choice
    difficulty_band: 8
    prompt: Rankings are useful only ___ they measure what students actually value.
    options:
      - as though
      - insofar as
      - in case
      - lest
    answer: B
    error_type: linking_device
    explanation: “Insofar as” means “to the extent that” and limits the claim. “In case” describes preparing for something that might happen.
