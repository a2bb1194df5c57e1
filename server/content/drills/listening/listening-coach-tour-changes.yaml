id: listening-coach-tour-changes
title: Changes to a coach tour
criterion: listening_distractors
band: 6
minutes: 7
summary: Tell the old plan from the new one.
introduction: You will hear a tour leader telling a group about tomorrow’s programme.
script:
  part: 2
  speakers: {Leader: rms}
  lines:
    - speaker: Leader
      text: Could I have your attention before you go in to dinner? There are some changes to tomorrow's programme.
    - speaker: Leader
      text: Your printed sheet says that we leave at nine. Because of road works, the driver wanted to go at eight, but the hotel can't serve breakfast early enough, so we've agreed on 8.30.
      spoken: Your printed sheet says that we leave at nine. Because of road works, the driver wanted to go at eight, but the hotel can't serve breakfast early enough, so we've agreed on eight thirty.
    - speaker: Leader
      text: The coach can't stop at the main entrance, as it did today. I told some of you to wait in the car park, but please ignore that. It will be outside the bank, just across the road.
    - speaker: Leader
      text: Now, the visits. You may have heard that the castle is closed for repairs. In fact, that's only one tower, so we'll be there in the morning, exactly as planned.
    - speaker: Leader
      text: The cheese factory was going to be next. They can't take us tomorrow, and they did offer us the following day, but we'll be too far north by then. So I'm sorry, we'll have to miss it.
    - speaker: Leader
      text: The boat trip was down for the afternoon. Strong winds are expected later on, and I thought we might lose it altogether, but the captain can fit us in before lunch.
    - speaker: Leader
      text: That means the rose gardens, which we'd hoped to see before it got hot, will have to wait until after we've eaten.
    - speaker: Leader
      text: As for money, lunch was originally an extra, but the company is now paying, to make up for the changes. All your entrance tickets are covered too, and so is the boat. You will need to pay if you want an audio guide, and the group photograph isn't free either, whatever the brochure says.
    - speaker: Leader
      text: Finally, the evening. We usually take groups to a concert in the town hall, and several of you have asked about the night market. Unfortunately, neither is on tomorrow, so I've arranged for a local historian to come and speak to us here.
option_lists:
  times:
    title: When will it happen?
    options:
      - Tomorrow morning
      - Tomorrow afternoon
      - On another day
      - Not at all
items:
  - id: q1
    question_type: note_completion
    difficulty_band: 5.5
    heading: Tomorrow’s programme
    prompt: 'Departure time: ___ am'
    accepted_answers: [8.30, 08.30, eight-thirty, 8.30 am, 08.30 am, eight thirty]
    max_word_count: 1
    allows_number: true
    error_type: missed_correction
    evidence: so we've agreed on 8.30
    explanation: They have agreed on 8.30. Nine is the old time, and eight was only the driver’s wish.
  - id: q2
    question_type: note_completion
    difficulty_band: 5.5
    prompt: Meet the coach in front of the ___.
    accepted_answers: [bank, the bank]
    max_word_count: 2
    error_type: missed_correction
    evidence: It will be outside the bank
    explanation: The coach will be outside the bank. He tells the group to ignore what he said about the car park.
  - id: q3
    question_type: matching_features
    difficulty_band: 5.5
    heading: When will each visit take place?
    prompt: Castle
    option_list: times
    answer: A
    error_type: keyword_match
    evidence: we'll be there in the morning, exactly as planned
    explanation: The visit stays in the morning. You hear “closed”, but that is only one tower.
  - id: q4
    question_type: matching_features
    difficulty_band: 6.5
    prompt: Cheese factory
    option_list: times
    answer: D
    error_type: missed_correction
    evidence: we'll have to miss it
    explanation: The factory offered another day, but the group will be too far away, so they will miss it.
  - id: q5
    question_type: matching_features
    difficulty_band: 6.5
    prompt: Boat trip
    option_list: times
    answer: A
    error_type: missed_correction
    evidence: the captain can fit us in before lunch
    explanation: “Before lunch” is the morning. The afternoon was the old plan, and he only feared losing the trip.
  - id: q6
    question_type: matching_features
    difficulty_band: 6
    prompt: Rose gardens
    option_list: times
    answer: B
    error_type: missed_correction
    evidence: will have to wait until after we've eaten
    explanation: The gardens now come after lunch. “Have to wait” does not mean another day.
  - id: q7
    question_type: multiple_choice
    difficulty_band: 7
    prompt: Which TWO things cost extra?
    options:
      - Lunch
      - An audio guide
      - A group photograph
      - The boat trip
      - Entrance tickets
    answers: [B, C]
    error_type: missed_qualifier
    evidence: You will need to pay if you want an audio guide, and the group photograph isn't free either
    explanation: The audio guide and the photograph are not free. Lunch was “originally” an extra, but the company now pays.
  - id: q8
    question_type: single_choice
    difficulty_band: 6
    prompt: What will the group do tomorrow evening?
    options:
      - Listen to a history talk
      - Go to a concert
      - Visit a night market
    answer: A
    error_type: keyword_match
    evidence: I've arranged for a local historian to come and speak to us here
    explanation: A historian will speak to them. “Neither is on” cancels both the concert and the market.
