id: listening-bicycle-repair
title: At the bicycle repair shop
criterion: listening_distractors
band: 5.5
minutes: 7
summary: Hear several possible answers and keep the right one.
introduction: You will hear a woman talking to a mechanic about her bicycle.
script:
  part: 1
  speakers: {Mechanic: awb, Customer: slt}
  lines:
    - speaker: Mechanic
      text: Morning. What can I do for you?
    - speaker: Customer
      text: My bike's making a strange noise. I've only had it for two years. No, it must be three, because I bought it when I started college.
    - speaker: Mechanic
      text: Let's have a look. Do you ride it much?
    - speaker: Customer
      text: I used to go to work on it every day, but I take the train now. I keep meaning to ride in the countryside, too. Really, I only use it to go to the shops.
    - speaker: Mechanic
      text: I see. Well, a noise like that usually comes from the chain, but yours is fine. I wondered about the brakes. No, here it is. Your back wheel is bent.
    - speaker: Customer
      text: Can you fix it?
    - speaker: Mechanic
      text: Yes. A new one would be £60, but I can straighten this one for twenty. Oh, sorry, our prices went up last week. It's twenty-five.
      spoken: Yes. A new one would be sixty pounds, but I can straighten this one for twenty. Oh, sorry, our prices went up last week. It's twenty-five.
    - speaker: Customer
      text: That's all right. Could I have it back tomorrow, on Tuesday?
    - speaker: Mechanic
      text: I'm afraid not. I'd normally say Wednesday, but my assistant's on holiday, so it will be Thursday.
    - speaker: Customer
      text: Fine. I'll come after work. You shut at six, don't you?
    - speaker: Mechanic
      text: At five on most days, but that's our late night, so we're here until seven. Is there anything else you need? We have some helmets on special offer.
    - speaker: Customer
      text: I've just bought one, thanks. I was thinking about a basket, but that can wait. I will take a lock, though.
    - speaker: Mechanic
      text: Right. Would you like to borrow a bike until yours is ready?
    - speaker: Customer
      text: Oh, yes, please. Actually, no, don't worry. My sister has offered me hers, but I think I'll just walk for a few days.
    - speaker: Mechanic
      text: As you like. Shall I ring you when it's done, or send an email?
    - speaker: Customer
      text: I can't answer calls at work, and I never look at my email. A text would be best.
items:
  - id: q1
    question_type: sentence_completion
    difficulty_band: 5
    prompt: The woman has had her bicycle for ___ years.
    accepted_answers: [three, 3, three years, 3 years]
    max_word_count: 1
    allows_number: true
    error_type: missed_correction
    evidence: No, it must be three
    explanation: She says two years, then corrects herself with “No, it must be three”.
  - id: q2
    question_type: single_choice
    difficulty_band: 5.5
    prompt: What does she use the bicycle for now?
    options:
      - Getting to work
      - Riding in the countryside
      - Going shopping
    answer: C
    error_type: missed_qualifier
    evidence: I only use it to go to the shops
    explanation: She only rides to the shops. She “used to” ride to work, and countryside rides are just a plan.
  - id: q3
    question_type: single_choice
    difficulty_band: 5
    prompt: Which part is causing the noise?
    options:
      - A wheel
      - The chain
      - The brakes
    answer: A
    error_type: keyword_match
    evidence: Your back wheel is bent.
    explanation: The wheel is bent. The chain is the usual cause, but hers is fine.
  - id: q4
    question_type: note_completion
    difficulty_band: 6
    heading: Repair ticket
    prompt: 'Cost of repair: £___'
    accepted_answers: [twenty-five, 25, £25, 25 pounds, (£)25.00, twenty-five pounds, twenty five (pounds)]
    max_word_count: 1
    allows_number: true
    error_type: missed_correction
    evidence: Oh, sorry, our prices went up last week. It's twenty-five.
    explanation: Twenty was the old price, and he corrects it to twenty-five. £60 is for a new part.
  - id: q5
    question_type: note_completion
    difficulty_band: 5.5
    prompt: 'Ready on: ___'
    accepted_answers: [Thursday]
    max_word_count: 1
    error_type: missed_qualifier
    evidence: so it will be Thursday
    explanation: She asks for Tuesday, and he would “normally” say Wednesday. This time it is Thursday.
  - id: q6
    question_type: note_completion
    difficulty_band: 6
    prompt: On that day, the shop closes at ___ pm.
    accepted_answers: [seven, 7, 7.00, seven pm, 7 pm, 7.00 pm, seven o'clock, 7 o'clock, 19.00]
    max_word_count: 1
    allows_number: true
    error_type: missed_qualifier
    evidence: that's our late night, so we're here until seven
    explanation: That day is the late night, so the shop closes at seven. Six is her guess, and five is for other days.
  - id: q7
    question_type: short_answer
    difficulty_band: 5.5
    prompt: What does the woman decide to buy today?
    accepted_answers: [(a) lock, bike lock, bicycle lock, the lock]
    max_word_count: 2
    error_type: keyword_match
    evidence: I will take a lock, though.
    explanation: She takes a lock. She already has a helmet, and the basket “can wait”.
  - id: q8
    question_type: single_choice
    difficulty_band: 6.5
    prompt: How will she get around until the repair is done?
    options:
      - On a bicycle from the shop
      - On her sister’s bicycle
      - On foot
    answer: C
    error_type: missed_correction
    evidence: I think I'll just walk for a few days
    explanation: She accepts the shop’s offer, then says “Actually, no”. Her sister has offered a bicycle too, but she chooses to walk.
