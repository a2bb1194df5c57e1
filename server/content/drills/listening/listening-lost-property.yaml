id: listening-lost-property
title: A bag left on a train
criterion: listening_detail_and_spelling
band: 5.5
minutes: 7
summary: Complete a form with times, codes and descriptions.
introduction: You will hear a passenger phoning a railway company’s lost property office.
script:
  part: 1
  speakers: {Clerk: slt, Passenger: awb}
  lines:
    - speaker: Clerk
      text: Good morning, lost property office.
    - speaker: Passenger
      text: Hello. I left a bag on one of your trains yesterday, and I'm hoping that somebody has handed it in.
    - speaker: Clerk
      text: Yesterday's things haven't reached us yet, but I can make a report. What's your name, please?
    - speaker: Passenger
      text: Martin Quilley. That's Q-U-I-L-L-E-Y.
      spoken: Martin Quilley. That's cue, you, eye, double el, ee, why.
    - speaker: Clerk
      text: Thank you. And which train were you on?
    - speaker: Passenger
      text: The one to the airport. It left the central station at 9.25 in the morning, and got in at about ten.
      spoken: The one to the airport. It left the central station at nine twenty five in the morning, and got in at about ten.
    - speaker: Clerk
      text: Do you remember where you were sitting?
    - speaker: Passenger
      text: I've still got my ticket. Here it is. Coach three, seat 58. I put the bag on the shelf above me.
      spoken: I've still got my ticket. Here it is. Coach three, seat fifty eight. I put the bag on the shelf above me.
    - speaker: Clerk
      text: Can you describe it?
    - speaker: Passenger
      text: It's a dark green shoulder bag. It's made of leather, with a cotton strap.
    - speaker: Clerk
      text: We get a lot like that. Is there anything that would help us to recognise it?
    - speaker: Passenger
      text: Yes, there's a small picture of an elephant on the front pocket. My daughter stuck it there.
    - speaker: Clerk
      text: That's helpful. And what was inside? Any money, or a computer?
    - speaker: Passenger
      text: No, luckily my wallet was in my coat. There was an umbrella, and two dictionaries. They belong to the college where I teach, so I really need them back.
    - speaker: Clerk
      text: I understand. If the bag turns up, you can collect it from us for nothing, or we can post it to you. That costs £12.50.
      spoken: I understand. If the bag turns up, you can collect it from us for nothing, or we can post it to you. That costs twelve pounds fifty.
    - speaker: Passenger
      text: I'd like it posted, please. My home is quite a long way from your office.
    - speaker: Clerk
      text: Fine. I've just sent a reference number to your phone. Could you tell me what it says, so I know it's arrived?
    - speaker: Passenger
      text: Yes, it's RJ704.
      spoken: Yes, it's ar, jay, seven, zero, four.
    - speaker: Clerk
      text: That's it. We'll be in touch within three days.
items:
  - id: q1
    question_type: form_completion
    difficulty_band: 5.5
    heading: Lost property report
    prompt: 'Name: Martin ___'
    accepted_answers: [Quilley]
    max_word_count: 1
    error_type: spelling
    evidence: Q-U-I-L-L-E-Y
    explanation: He spells Q-U-I-L-L-E-Y. “Double L” means that you write the letter twice.
  - id: q2
    question_type: form_completion
    difficulty_band: 5
    prompt: 'Train’s departure time: ___ am'
    accepted_answers: [9.25, 09.25, 9.25 am, 09.25 am, nine twenty-five, nine twenty five]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: It left the central station at 9.25
    explanation: The train left at nine twenty-five. Ten is when it arrived.
  - id: q3
    question_type: form_completion
    difficulty_band: 5
    prompt: 'Seat number: ___'
    accepted_answers: [58, fifty-eight, fifty eight, seat 58]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: Coach three, seat 58.
    explanation: His seat was fifty-eight. Three is the number of the coach.
  - id: q4
    question_type: form_completion
    difficulty_band: 5.5
    prompt: 'Main material of bag: ___'
    accepted_answers: [leather]
    max_word_count: 1
    error_type: spelling
    evidence: It's made of leather
    explanation: The bag is leather, spelled with “ea”. Only the strap is cotton.
  - id: q5
    question_type: form_completion
    difficulty_band: 5.5
    prompt: 'Picture on pocket: ___'
    accepted_answers: [elephant]
    max_word_count: 1
    error_type: spelling
    evidence: a small picture of an elephant on the front pocket
    explanation: The picture shows an elephant, spelled with “ph”. Leave out “an”, because the limit is one word.
  - id: q6
    question_type: form_completion
    difficulty_band: 6.5
    prompt: 'Contents: an umbrella and some ___'
    accepted_answers: [dictionaries]
    max_word_count: 1
    error_type: singular_plural
    evidence: There was an umbrella, and two dictionaries.
    explanation: There were two, so write the plural, which ends in “-ies”. His wallet was in his coat.
  - id: q7
    question_type: form_completion
    difficulty_band: 5.5
    prompt: 'Charge for delivery: £___'
    accepted_answers: [12.50, £12.50, 12.5, £12.5, 12.50 pounds, twelve (pounds) fifty]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: That costs £12.50.
    explanation: “Twelve pounds fifty” is written 12.50. Only collecting the bag is free.
  - id: q8
    question_type: form_completion
    difficulty_band: 6
    prompt: 'Reference: ___'
    accepted_answers: [RJ704, RJ 704, RJ-704]
    max_word_count: 1
    allows_number: true
    error_type: spelling
    evidence: it's RJ704
    explanation: He says the letters R and J, then seven, zero, four. J rhymes with “day”, while G rhymes with “see”.
