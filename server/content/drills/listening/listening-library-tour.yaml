id: listening-library-tour
title: A tour of the new library
criterion: listening_following_structure
band: 5
minutes: 6
summary: Follow simple directions on a plan, then steps in order.
introduction: You will hear a librarian showing visitors around a new town library.
script:
  part: 2
  speakers: {Librarian: rms}
  lines:
    - speaker: Librarian
      text: Hello, everyone, and welcome to our new library. First I'll tell you where things are, and then I'll explain how to join.
    - speaker: Librarian
      text: Please look at your plan. We're at the entrance, at the bottom. In front of us is a long corridor, with rooms on both sides.
    - speaker: Librarian
      text: Let's start with the newspaper room. As you come in, it's the first room on your left, just across the corridor from the café.
      spoken: Let's start with the newspaper room. As you come in, it's the first room on your left, just across the corridor from the cafe.
    - speaker: Librarian
      text: Next, the computer room. Walk along the corridor, past the café. It's the next room on the same side, directly opposite the toilets.
      spoken: Next, the computer room. Walk along the corridor, past the cafe. It's the next room on the same side, directly opposite the toilets.
    - speaker: Librarian
      text: Now, if you have young children, you'll want the story room. Go straight on, to the very end of the corridor. It's the big room right in front of you.
    - speaker: Librarian
      text: Finally, there's the study room. That's on the left side of the corridor. Go past the toilets, and it's the next door on that side. The room opposite it is for staff only.
    - speaker: Librarian
      text: So, that's the building. Now let me explain how to join. There are four steps, and it only takes about five minutes.
    - speaker: Librarian
      text: First, take a ticket from the machine beside me, and wait until you're called. There's no form to fill in.
    - speaker: Librarian
      text: After that, go to the desk. We don't need your passport, but we do need to see a letter with your name and address on it.
    - speaker: Librarian
      text: The third step is to pick a picture for your card. There are six to choose from. Then we'll print the card, and give you a password for our website.
    - speaker: Librarian
      text: And last of all, don't forget your calendar, which is a gift for every new member. Then you can borrow up to ten books at a time.
figure:
  kind: drawing
  title: Library plan
  description: The entrance is at the bottom, and a corridor runs up from it to room C at the far end. From the entrance, the rooms on the left are E, the toilets and A. The rooms on the right are the café, B and D.
  shapes:
    - {kind: path, points: [[50, 91], [50, 24]]}
    - {kind: rectangle, x: 8, y: 4, width: 84, height: 19}
    - {kind: rectangle, x: 8, y: 27, width: 36, height: 19}
    - {kind: rectangle, x: 8, y: 49, width: 36, height: 19, label: Toilets}
    - {kind: rectangle, x: 8, y: 71, width: 36, height: 19}
    - {kind: rectangle, x: 56, y: 27, width: 36, height: 19}
    - {kind: rectangle, x: 56, y: 49, width: 36, height: 19}
    - {kind: rectangle, x: 56, y: 71, width: 36, height: 19, label: Café}
    - {kind: text, x: 50, y: 96, label: Entrance}
    - {kind: marker, x: 26, y: 36.5, label: A}
    - {kind: marker, x: 74, y: 58.5, label: B}
    - {kind: marker, x: 50, y: 13.5, label: C}
    - {kind: marker, x: 74, y: 36.5, label: D}
    - {kind: marker, x: 26, y: 80.5, label: E}
option_lists:
  positions:
    title: Positions
    options:
      - Position A
      - Position B
      - Position C
      - Position D
      - Position E
items:
  - id: q1
    question_type: map_labelling
    difficulty_band: 4.5
    prompt: Newspaper room
    option_list: positions
    answer: E
    error_type: direction_or_position
    evidence: it's the first room on your left, just across the corridor from the café
    explanation: Start at the entrance, at the bottom. The first room on the left is opposite the café, not at the top of the plan.
  - id: q2
    question_type: map_labelling
    difficulty_band: 5
    prompt: Computer room
    option_list: positions
    answer: B
    error_type: direction_or_position
    evidence: It's the next room on the same side, directly opposite the toilets.
    explanation: “The same side” means the café’s side. The room faces the toilets, so the third room on that side is too far.
  - id: q3
    question_type: map_labelling
    difficulty_band: 4.5
    prompt: Story room
    option_list: positions
    answer: C
    error_type: direction_or_position
    evidence: Go straight on, to the very end of the corridor. It's the big room right in front of you.
    explanation: It is at the end of the corridor. “Right in front of you” means straight ahead, not on the right.
  - id: q4
    question_type: map_labelling
    difficulty_band: 5.5
    prompt: Study room
    option_list: positions
    answer: A
    error_type: direction_or_position
    evidence: Go past the toilets, and it's the next door on that side.
    explanation: It is on the left, after the toilets. The room opposite it is for staff.
  - id: q5
    question_type: flow_chart_completion
    difficulty_band: 4.5
    heading: How to join
    prompt: 'Step 1: Get a ___.'
    accepted_answers: [ticket]
    max_word_count: 1
    error_type: missed_signpost
    evidence: First, take a ticket from the machine
    explanation: “First” signals step 1, taking a ticket. He says that there is no form.
  - id: q6
    question_type: flow_chart_completion
    difficulty_band: 5.5
    prompt: 'Step 2: Show staff a ___.'
    accepted_answers: [letter]
    max_word_count: 1
    error_type: missed_signpost
    evidence: we do need to see a letter
    explanation: “After that” signals step 2, where you show a letter. A passport is not needed.
  - id: q7
    question_type: flow_chart_completion
    difficulty_band: 5
    prompt: 'Step 3: Choose a ___.'
    accepted_answers: [picture]
    max_word_count: 1
    error_type: missed_signpost
    evidence: The third step is to pick a picture for your card.
    explanation: “The third step” introduces the picture, and “pick” means choose. The staff give you a password; you do not choose it.
  - id: q8
    question_type: flow_chart_completion
    difficulty_band: 5.5
    prompt: 'Step 4: Collect a free ___.'
    accepted_answers: [calendar]
    max_word_count: 1
    error_type: missed_signpost
    evidence: And last of all, don't forget your calendar
    explanation: “Last of all” signals the final step, and a gift is free. The card is printed in step 3.
