id: listening-museum-replicas
title: Should museums show copies?
criterion: listening_paraphrase
band: 8
minutes: 7
summary: Recognise abstract claims behind idiom and understatement.
introduction: You will hear two postgraduate students, Imogen and Fraser, preparing a seminar on replicas in museums.
script:
  part: 3
  speakers: {Imogen: slt, Fraser: awb}
  lines:
    - speaker: Imogen
      text: Fraser, what did you make of the Lindqvist book?
    - speaker: Fraser
      text: She's very good at knocking down other people's accounts of why originals matter. I kept waiting for her to put something in their place, and then I reached the index.
    - speaker: Imogen
      text: I felt the same. The gallery experiment was more useful, where they swapped the labels on a painting and its copy. People lingered over whichever one they'd been told was genuine, and even claimed to see finer brushwork in it.
    - speaker: Fraser
      text: Yes. Although the visitors knew they were being watched, and nobody wants to look like a person who can't tell. I'd want to see it repeated without the clipboards.
    - speaker: Imogen
      text: Fair point. Now, our four cases. The replica cave at Montavel first.
    - speaker: Fraser
      text: That's straightforward. Every coach party that goes round the copy is one that isn't breathing on the real paintings.
    - speaker: Imogen
      text: Then the plaster statues at the Harlow Institute. They were only ever meant for drawing classes. But the originals have stood out in city air for another century, so if you want to know what the faces looked like, it's the plaster you have to consult.
    - speaker: Fraser
      text: And the Corby Gallery, with its painted copies of temple figures. I gather people were appalled by the bright colours.
    - speaker: Imogen
      text: They were. They'd grown up with pure white marble, and they didn't thank the museum for telling them that it had never been so.
    - speaker: Fraser
      text: Lastly, the bronze masks at the Eastgate Museum. The originals were sent back to the country they came from, and it's doubtful the trustees would ever have agreed if it had meant leaving the cases bare.
    - speaker: Imogen
      text: So where do we stand? I've no quarrel with any copy, however perfect, so long as nobody is left to walk away thinking it's something else.
    - speaker: Fraser
      text: Nor have I. But for the seminar, if we set out our own view at the beginning, everyone will just nod. I'd rather we each took a side, whatever we privately think, and let them fight it out.
option_lists:
  benefits:
    title: What the copies did
    options:
      - Challenged a common belief
      - Raised income for research
      - Eased a change of ownership
      - Protected a fragile original
      - Exposed a forgery
      - Preserved details since lost
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 8
    prompt: What is Fraser’s criticism of the book?
    options:
      - It misrepresents other writers.
      - It is badly organised.
      - It offers no theory of its own.
    answer: C
    error_type: missed_paraphrase
    evidence: I kept waiting for her to put something in their place, and then I reached the index.
    explanation: He reached the end of the book without finding the author’s own account. The index is not a complaint about organisation.
  - id: q2
    question_type: single_choice
    difficulty_band: 7.5
    prompt: What does Imogen say about the picture that was labelled as the original?
    options:
      - It held people’s attention for longer.
      - It was thought to be in finer condition.
      - It drew a larger number of visitors.
    answer: A
    error_type: missed_paraphrase
    evidence: People lingered over whichever one they'd been told was genuine, and even claimed to see finer brushwork in it.
    explanation: To “linger over” something is to spend longer on it. It was the brushwork that seemed finer, not the condition, and she gives no visitor numbers.
  - id: q3
    question_type: single_choice
    difficulty_band: 8.5
    prompt: Fraser suspects that the people in the experiment
    options:
      - had guessed that the labels were false.
      - were anxious to appear discerning.
      - were too few to be representative.
    answer: B
    error_type: missed_paraphrase
    evidence: nobody wants to look like a person who can't tell
    explanation: Someone who “can tell” good from bad is discerning. They knew they were being watched, not that the labels had been changed.
  - id: q4
    question_type: matching_features
    difficulty_band: 7.5
    heading: What did the copies achieve in each place?
    prompt: Montavel
    option_list: benefits
    answer: D
    error_type: missed_paraphrase
    evidence: Every coach party that goes round the copy is one that isn't breathing on the real paintings.
    explanation: The copy keeps visitors’ breath away from the real paintings. Coach parties suggest money, but income is not mentioned.
  - id: q5
    question_type: matching_features
    difficulty_band: 8
    prompt: The Harlow Institute
    option_list: benefits
    answer: F
    error_type: missed_paraphrase
    evidence: if you want to know what the faces looked like, it's the plaster you have to consult
    explanation: The original faces have worn away, and only the copies still show them. The originals stayed outside, so they were not protected.
  - id: q6
    question_type: matching_features
    difficulty_band: 8
    prompt: The Corby Gallery
    option_list: benefits
    answer: A
    error_type: missed_paraphrase
    evidence: They'd grown up with pure white marble, and they didn't thank the museum for telling them that it had never been so.
    explanation: People believed such figures were white, and the copies showed otherwise. The belief was false, but no object was a forgery.
  - id: q7
    question_type: matching_features
    difficulty_band: 8.5
    prompt: The Eastgate Museum
    option_list: benefits
    answer: C
    error_type: missed_paraphrase
    evidence: it's doubtful the trustees would ever have agreed if it had meant leaving the cases bare
    explanation: Having copies to display made the museum willing to give the masks back. Nothing suggests that the masks were fragile.
  - id: q8
    question_type: single_choice
    difficulty_band: 8
    prompt: Fraser proposes that in the seminar he and Imogen should
    options:
      - argue for opposing positions.
      - admit to their private doubts.
      - open with their verdict.
    answer: A
    error_type: missed_paraphrase
    evidence: I'd rather we each took a side, whatever we privately think
    explanation: If they “each took a side”, they would argue against each other. Their private opinions would be put aside, and he rejects starting with their own view.
