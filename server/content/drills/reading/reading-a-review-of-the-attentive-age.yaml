id: reading-a-review-of-the-attentive-age
title: A review of The Attentive Age
criterion: reading_inference
band: 8
minutes: 14
summary: Read irony, faint praise and unstated assumptions in a review.
introduction: Read the book review and choose the answer that its clues support. The book and its author are invented.
passage:
  - Conrad Ashby believes that we have lost the ability to concentrate, and he has set out the case in forty-six chapters,
    few of which exceed five pages. Each ends with a summary. The Attentive Age has been on the bestseller lists since March,
    a circumstance that its author, who maintains that nobody any longer reads books, must be finding difficult to enjoy.
    It is written with unfailing assurance, and readers who already agree with it will find it entirely convincing.
  - The age of the title is located, somewhat approximately, in the nineteenth century, when, we are told, “people” thought
    nothing of giving an entire evening to a volume of philosophy. Ashby's evidence comes from the diaries of eleven such
    people, and it is delightful. One would have liked to hear also from whoever was carrying up their coal. Nor does he
    linger over the fact that the diarists themselves complain incessantly of being unable to settle to anything, a condition
    that they blame on newspapers and the frequency of the post, and that they contrast with the mental steadiness of their
    grandparents.
  - For the present day he turns to science. Studies that support him are “landmark” or “rigorous”; the rather larger number
    that find little or no effect are dealt with in a note on page 388, where we learn that laboratory measures of attention
    are too artificial to be trusted. They are the same measures. Much is made of a survey showing that heavy users of mobile
    phones report more difficulty in concentrating, and it would be ungracious to ask what a person who had always found
    it difficult to concentrate might be expected to do with a mobile phone.
  - And yet there is a chapter, the thirty-first, for which I would forgive a good deal. In it Ashby describes the months
    he spent reading aloud to his father, who was by then unable to follow the story but grew agitated if he sensed that
    the reader's mind was elsewhere. No studies are cited. Attention, which has figured until this point as a sort of personal
    capital, to be guarded from thieves and invested for the best return, is suddenly seen to be something that we owe to
    one another. The idea is incompatible with most of the rest of the book, and for six pages Ashby seems on the verge
    of noticing. Chapter thirty-two is entitled “Winning Back Your Mornings”.
  - The remedies proposed there and thereafter have been tested by the author himself. He has given up email, and reports
    that the inconvenience is negligible; the acknowledgements thank an assistant, Priya, for “handling the outside world”.
    He recommends spending one month a year in a cabin. Having argued for three hundred pages that our minds are being deliberately
    plundered by the most powerful corporations in history, he might have been expected to propose that something be done
    about the corporations. He suggests leaving the telephone in another room.
  - I do not wish to imply that there is nothing to worry about. That an alarm has been raised falsely in every previous
    generation does not establish that the building is not now on fire, and I interrupted the writing of this review more
    often than I care to record. But it is precisely those who suspect that Ashby may be right who have most reason to be
    annoyed with him. A serious book on the subject will now be harder to publish, since it will be thought to have been
    done.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 7.5
    prompt: What does the reviewer imply about the book's commercial success?
    options:
      - It has made the author overconfident.
      - It shows how well founded his fears are.
      - It has brought him unwelcome publicity.
      - It counts against the author's own case.
    answer: D
    error_type: writer_attitude
    evidence: a circumstance that its author, who maintains that nobody any longer reads books, must be finding difficult
      to enjoy
    explanation: A bestseller is awkward evidence for a man who says that nobody reads. That, and not publicity, is why
      the reviewer jokes that he cannot enjoy it.
  - id: q2
    question_type: single_choice
    difficulty_band: 8
    prompt: What is the point of the reference to carrying coal?
    options:
      - Ashby overlooks how often servants interrupted.
      - Ashby generalises from a privileged minority.
      - Manual work demands its own kind of concentration.
      - The diarists exaggerated the comfort of their homes.
    answer: B
    error_type: unsupported_inference
    evidence: One would have liked to hear also from whoever was carrying up their coal.
    explanation: The diarists had free evenings because servants worked, so they do not represent “people” in general. The
      servants are missing witnesses, not a source of interruptions.
  - id: q3
    question_type: single_choice
    difficulty_band: 8
    prompt: What criticism is conveyed by the sentence “They are the same measures”?
    options:
      - Attention cannot be measured in a laboratory.
      - Researchers have failed to update their techniques.
      - Ashby has counted certain studies more than once.
      - Ashby's standards of evidence vary with the result.
    answer: D
    error_type: unsupported_inference
    evidence: where we learn that laboratory measures of attention are too artificial to be trusted. They are the same measures.
    explanation: He trusts the measures when they support him and rejects them when they do not. Distrust of laboratories
      is his excuse, not the reviewer's view.
  - id: q4
    question_type: single_choice
    difficulty_band: 8.5
    prompt: What does the reviewer suggest about the survey of phone users?
    options:
      - Cause and effect may have been reversed.
      - Its questions were insulting to those who took part.
      - Phones may help restless people to focus.
      - People are poor judges of their own habits.
    answer: A
    error_type: unsupported_inference
    evidence: what a person who had always found it difficult to concentrate might be expected to do with a mobile phone
    explanation: Someone who is already easily distracted would use a phone heavily, so the phone may not be the cause.
      The reviewer does not question the accuracy of people's answers.
  - id: q5
    question_type: single_choice
    difficulty_band: 8
    prompt: Why does the reviewer quote the title of chapter thirty-two?
    options:
      - To show how quickly Ashby returns to self-interest
      - To suggest that Ashby resented caring for his father
      - To illustrate Ashby's gift for memorable phrases
      - To indicate where the book begins to be of practical use
    answer: A
    error_type: writer_attitude
    evidence: for six pages Ashby seems on the verge of noticing. Chapter thirty-two is entitled “Winning Back Your Mornings”.
    explanation: The title treats attention as personal property again, just after he saw it as owed to others. It shows
      a lost insight, not his feelings about his father.
  - id: q6
    question_type: multiple_choice
    difficulty_band: 8
    prompt: Which TWO things does the reviewer imply about Ashby in paragraph E?
    options:
      - He recommends measures that he has not tried.
      - He has taken the credit for an employee's ideas.
      - He has shifted a burden on to someone else.
      - He has financial ties to large corporations.
      - He fails to follow his own argument through.
    answers:
      - C
      - E
    error_type: unsupported_inference
    evidence: he might have been expected to propose that something be done about the corporations. He suggests leaving
      the telephone in another room.
    explanation: His assistant deals with the inconvenience of his giving up email, and he blames corporations but
      proposes nothing about them. He has tried the remedies, and no financial motive is suggested.
  - id: q7
    question_type: single_choice
    difficulty_band: 8
    prompt: What does the reviewer concede with the image of the alarm?
    options:
      - Repeated warnings have made the public careless.
      - Exaggeration is sometimes needed to prompt action.
      - Earlier generations were right to be worried after all.
      - Earlier mistaken fears do not disprove the present one.
    answer: D
    error_type: unsupported_inference
    evidence: That an alarm has been raised falsely in every previous generation does not establish that the building is
      not now on fire
    explanation: Past alarms were false, but this one could still be real. The familiar idea that false alarms make people
      careless is not what the sentence says.
  - id: q8
    question_type: single_choice
    difficulty_band: 7.5
    prompt: What is the reviewer's final objection to the book?
    options:
      - It will annoy the readers who can least concentrate.
      - It may take the place of a better treatment.
      - It repeats what more serious books have said.
      - It draws attention to an imaginary problem.
    answer: B
    error_type: writer_attitude
    evidence: A serious book on the subject will now be harder to publish, since it will be thought to have been done.
    explanation: Publishers will think the subject is covered, so a good book may never appear. The reviewer does not think
      that the problem is imaginary.
