id: listening-hotel-first-day
title: First day at a hotel job
criterion: listening_paraphrase
band: 5.5
minutes: 6
summary: Link everyday phrases to the short words in the options.
introduction: You will hear a hotel manager talking to new members of staff.
script:
  part: 2
  speakers: {Manager: slt}
  lines:
    - speaker: Manager
      text: Good morning, and welcome to the Park View Hotel. Let me begin with our guests. We get a few families in summer, and sometimes a sports team. But most people stay here because they have meetings at the offices nearby.
    - speaker: Manager
      text: When we ask guests what they like best, they don't often mention the food or the rooms. They tell us that everyone who works here smiles and has time for a chat. So please keep that up.
    - speaker: Manager
      text: You'll each be given two uniforms today. When one gets dirty, don't take it home. Just leave it in the blue basket, and we'll have it clean for you by the next morning.
    - speaker: Manager
      text: There are some good things about working here. You won't be charged for lunch or dinner when you're on duty. And if you ever want to stay at one of our other hotels, you'll only pay half the normal price. I'm afraid the pool and the car park are just for guests.
    - speaker: Manager
      text: Now, during your first week, you'll spend a day in each part of the hotel. On Monday, you'll be at reception. You may notice a smell of paint, because we've just done the walls, and put in new carpets and curtains.
    - speaker: Manager
      text: On Tuesday, you'll be in the kitchen. It's down two sets of stairs and along several corridors, and nearly everyone gets lost the first time. Ask somebody to show you the way.
    - speaker: Manager
      text: On Wednesday, it's the coffee shop. The orders never stop coming, and there's always a line of people waiting, so you won't have a moment to sit down.
    - speaker: Manager
      text: And on Thursday, you'll be in the laundry. With all those strong chemicals and wet floors, it's easy to get hurt, so please do exactly what you're told.
option_lists:
  comments:
    title: Descriptions
    options:
      - Hard to find
      - Very busy
      - Often too hot
      - Recently decorated
      - Closed at present
      - Possibly dangerous
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 5
    prompt: Most of the hotel’s guests are
    options:
      - families on holiday.
      - sports players.
      - people travelling for work.
    answer: C
    error_type: missed_paraphrase
    evidence: most people stay here because they have meetings at the offices nearby
    explanation: People with meetings at offices are travelling for work. There are only a few families and teams.
  - id: q2
    question_type: single_choice
    difficulty_band: 5
    prompt: What do guests like most about the hotel?
    options:
      - The friendly staff
      - The comfortable rooms
      - The good food
    answer: A
    error_type: missed_paraphrase
    evidence: everyone who works here smiles and has time for a chat
    explanation: People who smile and chat are friendly. Guests do not often mention the food or the rooms.
  - id: q3
    question_type: single_choice
    difficulty_band: 5.5
    prompt: What does the manager say about uniforms?
    options:
      - The hotel washes them.
      - Staff must pay for them.
      - They will arrive tomorrow.
    answer: A
    error_type: missed_paraphrase
    evidence: we'll have it clean for you by the next morning
    explanation: “We’ll have it clean for you” means that the hotel washes it. Staff get their uniforms today, not tomorrow.
  - id: q4
    question_type: multiple_choice
    difficulty_band: 6
    prompt: Which TWO benefits do staff get?
    options:
      - Free meals
      - Free parking
      - Discounts on rooms
      - Use of the swimming pool
      - Extra holidays
    answers: [A, C]
    error_type: missed_paraphrase
    evidence: You won't be charged for lunch or dinner when you're on duty. And if you ever want to stay at one of our other hotels, you'll only pay half the normal price.
    explanation: Lunch and dinner cost nothing, and half price is a discount. The pool and car park are only for guests.
  - id: q5
    question_type: matching_features
    difficulty_band: 6
    heading: How is each place described?
    prompt: Reception
    option_list: comments
    answer: D
    error_type: missed_paraphrase
    evidence: we've just done the walls, and put in new carpets and curtains
    explanation: New paint, carpets and curtains mean it has been decorated. The work is finished, so it is not closed.
  - id: q6
    question_type: matching_features
    difficulty_band: 5.5
    prompt: Kitchen
    option_list: comments
    answer: A
    error_type: missed_paraphrase
    evidence: nearly everyone gets lost the first time
    explanation: If people get lost on the way, it is hard to find. Kitchens are often hot, but she does not say so.
  - id: q7
    question_type: matching_features
    difficulty_band: 5
    prompt: Coffee shop
    option_list: comments
    answer: B
    error_type: missed_paraphrase
    evidence: The orders never stop coming, and there's always a line of people waiting
    explanation: Endless orders and a line of people show that it is very busy. People are waiting to be served, not for it to open.
  - id: q8
    question_type: matching_features
    difficulty_band: 5.5
    prompt: Laundry
    option_list: comments
    answer: F
    error_type: missed_paraphrase
    evidence: it's easy to get hurt
    explanation: A place where it is easy to get hurt is dangerous. She mentions chemicals and wet floors, but not heat.
