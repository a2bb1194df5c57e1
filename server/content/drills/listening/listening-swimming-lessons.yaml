id: listening-swimming-lessons
title: Signing up for swimming lessons
criterion: listening_detail_and_spelling
band: 5
minutes: 6
summary: Write down a spelled name, numbers and everyday words.
introduction: You will hear a man asking about swimming lessons for adults.
script:
  part: 1
  speakers: {Receptionist: slt, Customer: awb}
  lines:
    - speaker: Receptionist
      text: Hello, Riverside Pool. Can I help you?
    - speaker: Customer
      text: Yes, please. I'd like to sign up for swimming lessons. I never learned as a child, so I'm a complete beginner.
    - speaker: Receptionist
      text: That's no problem. We teach a lot of adults. I just need to fill in a form. What's your name?
    - speaker: Customer
      text: It's David Marlo. That's M-A-R-L-O.
      spoken: It's David Marlo. That's em, ay, ar, el, oh.
    - speaker: Receptionist
      text: Thank you. And your address?
    - speaker: Customer
      text: It's 36 Forest Road. That's Forest, like a place full of trees.
      spoken: It's thirty six Forest Road. That's Forest, like a place full of trees.
    - speaker: Receptionist
      text: Oh, yes, I know it. And could I have a phone number?
    - speaker: Customer
      text: My mobile is best. It's 07700 900 472.
      spoken: My mobile is best. It's zero, seven, seven, zero, zero, nine, zero, zero, four, seven, two.
    - speaker: Receptionist
      text: Lovely. Some local companies have a discount with us. What do you do?
    - speaker: Customer
      text: I'm a driver. I work for the bus company.
    - speaker: Receptionist
      text: Then you're in luck, because they're on our list. Now, we have two classes for beginners, one on Monday and one on Thursday.
    - speaker: Customer
      text: I work late at the start of the week, so I'll take Thursday, please. What time does it begin?
    - speaker: Receptionist
      text: At 7.30 in the evening. Each lesson lasts for forty minutes, and there are never more than six people in the class.
      spoken: At seven thirty in the evening. Each lesson lasts for forty minutes, and there are never more than six people in the class.
    - speaker: Customer
      text: That sounds good. How much does it cost?
    - speaker: Receptionist
      text: With your discount, it's £48 for the whole course. You can pay when you come to your first lesson.
      spoken: With your discount, it's forty eight pounds for the whole course. You can pay when you come to your first lesson.
    - speaker: Customer
      text: And do I need to bring anything, apart from my swimming shorts?
    - speaker: Receptionist
      text: Just a coin, for the locker. We'll lend you a towel, and we'll give you a swimming cap for free.
    - speaker: Customer
      text: Great. I'm a little nervous, but I'm looking forward to it.
    - speaker: Receptionist
      text: You'll be fine. See you next week.
items:
  - id: q1
    question_type: form_completion
    difficulty_band: 5
    heading: 'Swimming lessons: booking form'
    prompt: 'Name: David ___'
    accepted_answers: [Marlo]
    max_word_count: 1
    error_type: spelling
    evidence: M-A-R-L-O
    explanation: He spells it M-A-R-L-O. There is no W at the end, although the name sounds like “Marlow”.
  - id: q2
    question_type: form_completion
    difficulty_band: 4.5
    prompt: 'Address: 36 ___ Road'
    accepted_answers: [Forest]
    max_word_count: 1
    error_type: spelling
    evidence: That's Forest, like a place full of trees.
    explanation: He explains the word instead of spelling it. “Forest” has only one R.
  - id: q3
    question_type: form_completion
    difficulty_band: 4.5
    prompt: 'Mobile: 07700 900 ___'
    accepted_answers: [472, 07700 900 472, four seven two]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: 07700 900 472
    explanation: The last three numbers are four, seven, two. The first part is already on the form, so do not write it again.
  - id: q4
    question_type: form_completion
    difficulty_band: 5
    prompt: 'Job: ___'
    accepted_answers: [(bus) driver, a driver]
    max_word_count: 2
    error_type: spelling
    evidence: I'm a driver. I work for the bus company.
    explanation: “What do you do?” asks about his job. He is a driver; the bus company is his employer.
  - id: q5
    question_type: form_completion
    difficulty_band: 5
    prompt: 'Day of class: ___'
    accepted_answers: [Thursday, Thursdays]
    max_word_count: 1
    error_type: spelling
    evidence: I'll take Thursday, please
    explanation: He chooses Thursday, spelled with “ur”. He cannot come on Monday because he works late.
  - id: q6
    question_type: form_completion
    difficulty_band: 5
    prompt: 'Class starts at: ___ pm'
    accepted_answers: [7.30, seven-thirty, 7.30 pm, seven thirty, 19.30]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: At 7.30 in the evening.
    explanation: “Seven thirty” is 7.30. Forty is the number of minutes that a lesson lasts.
  - id: q7
    question_type: form_completion
    difficulty_band: 5.5
    prompt: 'Cost of course: £___'
    accepted_answers: [48, £48, 48 pounds, (£)48.00, forty-eight (pounds), forty eight (pounds)]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: it's £48 for the whole course
    explanation: The course costs forty-eight pounds. Listen to the end of the number, or you may write only 40.
  - id: q8
    question_type: form_completion
    difficulty_band: 5.5
    prompt: 'Must bring: shorts and a ___'
    accepted_answers: [coin]
    max_word_count: 1
    error_type: spelling
    evidence: Just a coin, for the locker.
    explanation: He must bring a coin, spelled with “oi”. The pool provides the towel and the cap.
