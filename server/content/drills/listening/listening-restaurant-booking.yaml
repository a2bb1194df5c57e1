id: listening-restaurant-booking
title: Booking a table
criterion: listening_distractors
band: 5
minutes: 6
summary: Notice when a speaker changes or corrects a detail.
introduction: You will hear a woman phoning a restaurant to book a meal for her colleagues.
script:
  part: 1
  speakers: {Waiter: rms, Customer: slt}
  lines:
    - speaker: Waiter
      text: Good afternoon, the Blue Door restaurant.
    - speaker: Customer
      text: Hello. I'd like to book a table for next Wednesday, please. Oh, sorry, I'm looking at the wrong page of my diary. I mean Friday.
    - speaker: Waiter
      text: That's fine. And how many people is it for?
    - speaker: Customer
      text: There are ten of us in the office. But wait, our two new colleagues are coming as well, so that makes twelve.
    - speaker: Waiter
      text: And what time would you like to come?
    - speaker: Customer
      text: Is seven o'clock possible?
    - speaker: Waiter
      text: I'm afraid our large tables are all taken then. I could do six, or eight.
    - speaker: Customer
      text: Six is too early. We'll come at eight.
    - speaker: Waiter
      text: Very good. You can sit in the main room, upstairs, or in the garden.
    - speaker: Customer
      text: The garden would be lovely. Actually, no, it may be cold by then. We'll go upstairs, as the main room gets so noisy.
    - speaker: Waiter
      text: Is it a special occasion? A birthday, perhaps?
    - speaker: Customer
      text: Not this time. Our manager is leaving. We all thought she was going to retire, but in fact she's got a new job in Canada.
    - speaker: Waiter
      text: Then you may like our party menu. It's usually £30 each, but this month it's only £26, and that includes a cake.
      spoken: Then you may like our party menu. It's usually thirty pounds each, but this month it's only twenty six pounds, and that includes a cake.
    - speaker: Customer
      text: Wonderful. Could we have a chocolate one? No, hold on, she doesn't like chocolate. Make it lemon, please.
    - speaker: Waiter
      text: Certainly. We ask large groups for a small deposit. You can pay on our website. Oh, I'm sorry, that isn't working today. Could you give me your card number now?
    - speaker: Customer
      text: I don't have my card with me. I'll come in tomorrow and pay then, if that's all right.
    - speaker: Waiter
      text: Of course. We'll see you tomorrow.
items:
  - id: q1
    question_type: form_completion
    difficulty_band: 4.5
    heading: Table booking
    prompt: 'Day: ___'
    accepted_answers: [Friday]
    max_word_count: 1
    error_type: missed_correction
    evidence: I mean Friday.
    explanation: She says Wednesday first, then corrects it with “sorry” and “I mean Friday”.
  - id: q2
    question_type: form_completion
    difficulty_band: 5
    prompt: 'Number of people: ___'
    accepted_answers: [twelve, 12, twelve people, 12 people]
    max_word_count: 1
    allows_number: true
    error_type: missed_correction
    evidence: our two new colleagues are coming as well, so that makes twelve
    explanation: Ten is her first number. After “But wait” she adds two more people, which makes twelve.
  - id: q3
    question_type: form_completion
    difficulty_band: 5
    prompt: 'Time: ___ pm'
    accepted_answers: [eight, 8, 8.00, eight pm, 8 pm, 8.00 pm, eight o'clock, 8 o'clock, 20.00]
    max_word_count: 1
    allows_number: true
    error_type: missed_correction
    evidence: We'll come at eight.
    explanation: She asks for seven, but no table is free. Six is too early, so she takes eight.
  - id: q4
    question_type: single_choice
    difficulty_band: 5
    prompt: Where will the group sit?
    options:
      - In the main room
      - Upstairs
      - In the garden
    answer: B
    error_type: missed_correction
    evidence: We'll go upstairs
    explanation: She likes the garden at first, but “Actually, no” changes her choice to upstairs.
  - id: q5
    question_type: single_choice
    difficulty_band: 5.5
    prompt: Why is the group having the meal?
    options:
      - The manager is having a birthday.
      - The manager is retiring.
      - The manager is changing jobs.
    answer: C
    error_type: keyword_match
    evidence: in fact she's got a new job in Canada
    explanation: The manager has a new job. People only thought that she was going to retire.
  - id: q6
    question_type: note_completion
    difficulty_band: 5
    heading: Party menu
    prompt: 'Price per person: £___'
    accepted_answers: [26, £26, 26 pounds, (£)26.00, twenty-six (pounds), twenty six (pounds)]
    max_word_count: 1
    allows_number: true
    error_type: missed_qualifier
    evidence: this month it's only £26
    explanation: The price this month is £26. “Usually” tells you that £30 is not the price now.
  - id: q7
    question_type: note_completion
    difficulty_band: 5
    prompt: 'Flavour of cake: ___'
    accepted_answers: [lemon]
    max_word_count: 1
    error_type: missed_correction
    evidence: Make it lemon, please.
    explanation: She asks for chocolate, then says “No, hold on” and changes to lemon.
  - id: q8
    question_type: single_choice
    difficulty_band: 6
    prompt: How will the woman pay the deposit?
    options:
      - In person
      - By phone
      - On the website
    answer: A
    error_type: missed_correction
    evidence: I'll come in tomorrow and pay then
    explanation: She will come to the restaurant. The website is not working, and she has no card with her to pay by phone.
