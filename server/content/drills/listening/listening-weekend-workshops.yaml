id: listening-weekend-workshops
title: Weekend workshops
criterion: listening_detail_and_spelling
band: 6
minutes: 6
summary: Fill a table with dates, prices and things to bring.
introduction: You will hear a recorded message about one-day workshops at a craft centre.
script:
  part: 2
  speakers: {Manager: awb}
  lines:
    - speaker: Manager
      text: Thank you for calling the Old Mill Craft Centre. Here are the details of our four weekend workshops for this spring. Each lasts one day, and no experience is needed.
    - speaker: Manager
      text: We begin with bread making, on 17 March. You'll bake three kinds of loaf in our traditional oven. The fee is £42, which covers all the ingredients. We'll lend you an apron, but please bring a basket, so that you can carry everything home.
      spoken: We begin with bread making, on the seventeenth of March. You'll bake three kinds of loaf in our traditional oven. The fee is forty two pounds, which covers all the ingredients. We'll lend you an apron, but please bring a basket, so that you can carry everything home.
    - speaker: Manager
      text: On 6 April, we have a workshop that's new this year, on repairing furniture. You'll learn how to fix a loose leg, and how to hide marks and scratches. It costs £68, of which twenty is paid when you book. All the tools are here, but you'll need your own gloves, as some of the products can harm the skin.
      spoken: On the sixth of April, we have a workshop that's new this year, on repairing furniture. You'll learn how to fix a loose leg, and how to hide marks and scratches. It costs sixty eight pounds, of which twenty is paid when you book. All the tools are here, but you'll need your own gloves, as some of the products can harm the skin.
    - speaker: Manager
      text: Next comes nature photography, on 23 April. The fee for that is £35. You'll be out in the woods for six hours, with nowhere to charge a camera, so do bring spare batteries.
      spoken: Next comes nature photography, on the twenty third of April. The fee for that is thirty five pounds. You'll be out in the woods for six hours, with nowhere to charge a camera, so do bring spare batteries.
    - speaker: Manager
      text: Our last workshop, on 11 May, is on making candles. This one always fills up quickly, as people like to give them as presents. It's £29, and we ask you to bring some old newspapers to cover your table.
      spoken: Our last workshop, on the eleventh of May, is on making candles. This one always fills up quickly, as people like to give them as presents. It's twenty nine pounds, and we ask you to bring some old newspapers to cover your table.
    - speaker: Manager
      text: Groups are limited to ten people, and a simple lunch is included. If you have to cancel, we'll return your money as long as you give us a week's notice.
    - speaker: Manager
      text: To reserve a place, please leave a message after the tone, or write to our bookings secretary, Helen Yaxby. That's Y-A-X-B-Y. We look forward to seeing you.
      spoken: To reserve a place, please leave a message after the tone, or write to our bookings secretary, Helen Yaxby. That's why, ay, ex, bee, why. We look forward to seeing you.
figure:
  kind: table
  title: Spring workshops
  columns: [Subject, Date, Fee, Bring]
  rows:
    - [Bread making, '{q1} March', £42, 'a {q2}']
    - ['Repairing {q3}', 6 April, '£{q4}', '{q5}']
    - [Nature photos, 23 April, £35, 'extra {q6}']
    - ['Making {q7}', 11 May, £29, old papers]
items:
  - id: q1
    question_type: table_completion
    difficulty_band: 5.5
    prompt: 'Date of bread making: ___ March'
    accepted_answers: [17, (the) 17th, seventeenth, 17 March, 17th March, March 17, March 17th]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: bread making, on 17 March
    explanation: He says “the seventeenth”. Listen for “-teenth”, or you may write the 7th.
  - id: q2
    question_type: table_completion
    difficulty_band: 5.5
    prompt: For bread making, bring a ___.
    accepted_answers: [basket]
    max_word_count: 1
    error_type: spelling
    evidence: please bring a basket
    explanation: You bring a basket. The centre lends you an apron.
  - id: q3
    question_type: table_completion
    difficulty_band: 6
    prompt: 'Workshop on 6 April: repairing ___'
    accepted_answers: [furniture]
    max_word_count: 1
    error_type: spelling
    evidence: on repairing furniture
    explanation: “Furniture” is spelled with “ur” and ends in “-ture”. It is uncountable, so it never takes an S.
  - id: q4
    question_type: table_completion
    difficulty_band: 5.5
    prompt: 'Fee on 6 April: £___'
    accepted_answers: [68, £68, 68 pounds, (£)68.00, sixty-eight (pounds), sixty eight (pounds)]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: It costs £68
    explanation: The whole fee is £68. Twenty pounds is only the part that you pay when you book.
  - id: q5
    question_type: table_completion
    difficulty_band: 6
    prompt: On 6 April, bring ___.
    accepted_answers: [gloves]
    max_word_count: 1
    error_type: singular_plural
    evidence: you'll need your own gloves
    explanation: You need gloves, in the plural. The tools are already at the centre.
  - id: q6
    question_type: table_completion
    difficulty_band: 6.5
    prompt: For nature photography, bring extra ___.
    accepted_answers: [batteries]
    max_word_count: 1
    error_type: singular_plural
    evidence: do bring spare batteries
    explanation: “Spare” means extra. “Batteries” has a double T, and the plural ends in “-ies”.
  - id: q7
    question_type: table_completion
    difficulty_band: 6.5
    prompt: 'Workshop on 11 May: making ___'
    accepted_answers: [candles]
    max_word_count: 1
    error_type: singular_plural
    evidence: is on making candles
    explanation: The subject is candles, in the plural. Presents are what people use them for afterwards.
  - id: q8
    question_type: sentence_completion
    difficulty_band: 6
    prompt: To book, contact Helen ___.
    accepted_answers: [Yaxby]
    max_word_count: 1
    error_type: spelling
    evidence: Y-A-X-B-Y
    explanation: He spells Y-A-X-B-Y. The letter Y sounds like “why”; do not confuse it with I.
