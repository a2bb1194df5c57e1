id: reading-paths-nobody-planned
title: Paths nobody planned
criterion: reading_main_ideas
band: 7
minutes: 13
summary: Identify the job that each paragraph does in an argument.
introduction: Choose a heading for each paragraph, then answer two questions. There are more headings than you need. The
  people and places named in this passage are invented.
passage:
  - 'Almost every park has one: a strip of bare earth that leaves the paved route, cuts across a lawn and rejoins the pavement
    further on. Planners call them desire lines. They appear outside hospitals and parliament buildings, in societies that
    pride themselves on obedience as reliably as in those that do not, and they can be seen in the snow within hours of
    its falling. Wherever somebody has decided how other people ought to get from one place to another, it seems, the ground
    soon records a second opinion.'
  - No individual sets out to make such a path. A single walker merely bends a few stems, which would recover in a day or
    two. But the faint mark slightly raises the chance that the next person will go the same way, both because the going
    is easier and because it suggests that permission has been given. Each passage strengthens the invitation, while rival
    tracks, attracting fewer feet, grow over. The outcome looks like the result of an agreement, although those who produced
    it have never met.
  - The groundsmen of Welbourne University spent eleven years contesting one corner of a quadrangle. They reseeded it, and
    then put up a polite notice, followed by a less polite one. A low chain was stepped over. A hedge acquired a gap. When
    an iron fence was finally erected, at a cost exceeding that of paving the route several times over, a new track formed
    along the end of it within a fortnight, and the university had two damaged areas instead of one.
  - The landscape architect Noor Haldane drew the obvious lesson. Commissioned to lay out a housing estate at Cray Fields,
    she sowed the whole site with grass, waited through the residents' first year, and then surfaced whatever lines had
    appeared. The network that resulted has hardly a right angle in it, and uses a fifth less paving than her own preliminary
    sketch. What her profession had been treating as vandalism, she remarks, was a survey that the public had been offering
    to conduct for nothing.
  - Her method has been widely praised as democratic, and it is here that some caution is needed. A track across a muddy
    slope registers the wishes of those who are able to cross muddy slopes. The wheelchair user, the parent with a pram
    and the woman who avoids unlit ground after dark leave no trace on it, and neither does anyone who found the journey
    so awkward that they stayed at home. To pave only what has been trodden is to hold an election in which the fit and
    the confident have all the votes.
  - 'Such reservations have not prevented the term from travelling. Software designers now speak of desire lines when customers
    use a product in unintended ways, such as sending themselves emails as reminders. Safety inspectors apply it to the
    unofficial short cuts by which staff get round an unworkable procedure, and linguists to the errors that are on their
    way to becoming correct. In each case the phrase carries the same useful suggestion: when a great many people make the
    same mistake, it is worth asking whether the mistake is theirs.'
option_lists:
  headings:
    title: List of headings
    options:
      - A concept applied in other fields
      - How technology is changing the way we walk
      - Those whom the evidence leaves out
      - The futility of prevention
      - A habit that is found everywhere
      - National differences in respect for rules
      - Treating disobedience as information
      - A process that reinforces itself
      - Asking residents to vote on a design
items:
  - id: q1
    question_type: matching_headings
    difficulty_band: 6.5
    prompt: Choose the heading for paragraph A.
    option_list: headings
    answer: E
    error_type: detail_vs_main_idea
    evidence: in societies that pride themselves on obedience as reliably as in those that do not
    explanation: The examples show that these paths appear in every kind of place. Societies are compared only to say that
      they do not differ in this.
  - id: q2
    question_type: matching_headings
    difficulty_band: 7
    prompt: Choose the heading for paragraph B.
    option_list: headings
    answer: H
    error_type: missed_paraphrase
    evidence: Each passage strengthens the invitation
    explanation: Each walker makes the next more likely to follow, so the process feeds itself. It only looks like an agreement,
      and nobody votes.
  - id: q3
    question_type: matching_headings
    difficulty_band: 7
    prompt: Choose the heading for paragraph C.
    option_list: headings
    answer: D
    error_type: detail_vs_main_idea
    evidence: a new track formed along the end of it within a fortnight
    explanation: No sentence states the point, but every attempt to stop walkers fails. “Futility” means uselessness, and
      the groundsmen learned nothing from the walkers.
  - id: q4
    question_type: matching_headings
    difficulty_band: 7
    prompt: Choose the heading for paragraph D.
    option_list: headings
    answer: G
    error_type: missed_paraphrase
    evidence: What her profession had been treating as vandalism, she remarks, was a survey
    explanation: Haldane used unofficial tracks as data for her design. She watched where residents walked and did not ask
      them to vote.
  - id: q5
    question_type: matching_headings
    difficulty_band: 7.5
    prompt: Choose the heading for paragraph E.
    option_list: headings
    answer: C
    error_type: keyword_match
    evidence: The wheelchair user, the parent with a pram and the woman who avoids unlit ground after dark leave no trace
      on it
    explanation: The tracks do not show the needs of people who cannot use them. The “election” is a comparison, not a real
      vote.
  - id: q6
    question_type: matching_headings
    difficulty_band: 6.5
    prompt: Choose the heading for paragraph F.
    option_list: headings
    answer: A
    error_type: detail_vs_main_idea
    evidence: Such reservations have not prevented the term from travelling.
    explanation: The term is now used in software, safety and language study. Technology is just one example, and it has
      nothing to do with walking here.
  - id: q7
    question_type: single_choice
    difficulty_band: 7.5
    prompt: How does paragraph D relate to paragraph C?
    options:
      - It shows the same policy succeeding on another site.
      - It presents a contrasting response to the same behaviour.
      - It explains what caused the damage just described.
      - It gives a further example of money being wasted on paving.
    answer: B
    error_type: detail_vs_main_idea
    evidence: The landscape architect Noor Haldane drew the obvious lesson.
    explanation: The groundsmen fought unofficial paths, whereas Haldane waited for them and paved them. Her policy was
      the opposite of theirs, and it saved paving.
  - id: q8
    question_type: single_choice
    difficulty_band: 7
    prompt: Which statement best sums up the writer's view of desire lines?
    options:
      - They are the fairest guide to what the public needs.
      - They matter chiefly because they reduce building costs.
      - They reveal how much a society respects its rules.
      - They raise doubts about what the designer decided.
    answer: D
    error_type: detail_vs_main_idea
    evidence: when a great many people make the same mistake, it is worth asking whether the mistake is theirs
    explanation: When many people make the same “mistake”, the fault may lie with the design. The writer denies that the
      paths represent everyone fairly, and cost is only a detail.
