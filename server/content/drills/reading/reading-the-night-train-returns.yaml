id: reading-the-night-train-returns
title: The night train returns
criterion: reading_inference
band: 6
minutes: 11
summary: Choose the conclusion that the evidence supports, and no more.
introduction: Read the passage and choose the answer that its clues support. The people and places named in this passage
  are invented.
passage:
  - When the national railway withdrew the sleeper service between Varnholm and Port Lessing in 2012, its chairman declared
    that night trains belonged in museums. Passenger numbers had certainly been falling. But then the carriages had not
    been refitted for thirty years, the restaurant car had been removed, and for the last four years of its life the service
    could not be booked on the company's website. Anyone who managed to travel on it had shown considerable determination.
  - Nine years later, a small private firm called Nightjar reopened the route. Its founder, Petra Solberg, had assumed that
    her customers would be students, and she fitted most of the train with cheap six-bed compartments, adding a single carriage
    of private cabins almost as an afterthought. The cabins now sell out two months ahead, chiefly to people travelling
    for work. A bed in a shared compartment can usually be had on the day.
  - 'Nightjar''s advertisements at first concentrated on the environment, comparing the train''s emissions with those of
    a flight. In surveys, passengers said that they warmly approved. Yet bookings rose sharply only when the company tried
    a different slogan: “Your ticket includes the hotel.” Solberg has kept the green leaf in the company''s logo, but it
    has become noticeably smaller.'
  - Popularity is not the same as profit. A seat on a daytime train may be sold four or five times between morning and evening,
    as people get on and off; a bed is sold once. Sheets must be washed, and staff paid night rates. Track repairs, which
    are scheduled for the hours when they will inconvenience the fewest trains, regularly send the sleeper on long diversions.
    Asked when the firm will cover its costs, Solberg says “next year”, as she has in each of the past three years.
  - Curiously, the diversions attract few complaints. The train was originally timed to reach Port Lessing at 5.40 in the
    morning, and the company noticed that its satisfaction scores were highest on the days when it ran an hour or two late.
    It now waits in a siding outside the city until seven.
  - Meanwhile, the national railway has quietly ordered twenty new sleeping carriages. A spokesperson insists that the decision
    has nothing to do with Nightjar and reflects the company's “long-standing belief in overnight travel”. Solberg has had
    the statement framed. It hangs in her office, next to the former chairman's remark about museums.
option_lists:
  endings:
    title: Sentence endings
    options:
      - underestimated the demand for cheap beds.
      - overlooked business travellers.
      - find the train too unreliable for work.
      - set the price of privacy too high.
      - value sleep above an early arrival.
      - care most about what they will save.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 6
    prompt: What does the writer imply about the old sleeper service?
    options:
      - It was making a profit when it closed.
      - It was too expensive for most travellers.
      - Its operator was partly to blame for its decline.
      - Its passengers were unwilling to use the internet.
    answer: C
    error_type: unsupported_inference
    evidence: the carriages had not been refitted for thirty years, the restaurant car had been removed
    explanation: The writer lists ways in which the railway neglected the train. Passengers could not book online because
      the company did not offer it.
  - id: q2
    question_type: sentence_endings
    difficulty_band: 5.5
    prompt: The pattern of ticket sales suggests that Nightjar's planners
    option_list: endings
    answer: B
    error_type: unsupported_inference
    evidence: The cabins now sell out two months ahead, chiefly to people travelling for work.
    explanation: The train was planned for students, but the strongest demand is from people travelling for work. Cheap
      beds are left over, and cabins that sell out are not too expensive.
  - id: q3
    question_type: sentence_endings
    difficulty_band: 6
    prompt: The response to the two advertisements suggests that customers
    option_list: endings
    answer: F
    error_type: unsupported_inference
    evidence: bookings rose sharply only when the company tried a different slogan
    explanation: People praised the green message, but they booked when told they would not need to pay for a hotel. The
      slogan is about value, not arrival times.
  - id: q4
    question_type: sentence_endings
    difficulty_band: 6
    prompt: The satisfaction scores suggest that passengers
    option_list: endings
    answer: E
    error_type: unsupported_inference
    evidence: its satisfaction scores were highest on the days when it ran an hour or two late
    explanation: People were happier when they did not have to get up before 5.40. They rarely complain about delays, so
      reliability is not their worry.
  - id: q5
    question_type: single_choice
    difficulty_band: 6.5
    prompt: What can be inferred from paragraph D?
    options:
      - The sleeper has more than one possible route.
      - Nightjar contributes to the cost of track repairs.
      - Daytime trains on the line are usually full.
      - Nightjar has difficulty in finding night staff.
    answer: A
    error_type: unsupported_inference
    evidence: Track repairs, which are scheduled for the hours when they will inconvenience the fewest trains, regularly
      send the sleeper on long diversions.
    explanation: A train can be sent on a diversion only if another route exists. Repairs and night pay are mentioned, but
      not who pays for the repairs or any shortage of staff.
  - id: q6
    question_type: single_choice
    difficulty_band: 6
    prompt: What does the writer suggest about Nightjar's finances?
    options:
      - They are healthier than Solberg admits.
      - They have not met Solberg's forecasts.
      - They are likely to be secure within a year.
      - They were stronger three years ago.
    answer: B
    error_type: writer_attitude
    evidence: Solberg says “next year”, as she has in each of the past three years
    explanation: She has promised for three years to cover her costs “next year”, and it has not happened. The writer
      repeats her answer to cast doubt on it.
  - id: q7
    question_type: single_choice
    difficulty_band: 7
    prompt: What does the writer suggest about the national railway in paragraph F?
    options:
      - It is preparing to take over Nightjar.
      - It is giving a false picture of its past.
      - It has ordered more carriages than it needs.
      - It has apologised for its earlier decision.
    answer: B
    error_type: writer_attitude
    evidence: reflects the company's “long-standing belief in overnight travel”
    explanation: A company whose chairman said that night trains belonged in museums has no “long-standing belief” in
      them. It admits no mistake, and no takeover is mentioned.
  - id: q8
    question_type: single_choice
    difficulty_band: 6
    prompt: Which change would the passage's evidence most support for Nightjar?
    options:
      - Adding more six-bed compartments
      - Reaching Port Lessing earlier in the day
      - Replacing some shared beds with cabins
      - Advertising its low emissions more widely
    answer: C
    error_type: unsupported_inference
    evidence: The cabins now sell out two months ahead
    explanation: Cabins sell out while shared beds stay empty, so more cabins would meet demand. Advertising about emissions
      did not raise bookings sharply.
