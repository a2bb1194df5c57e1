id: reading-judging-the-judges
title: Judging the judges
criterion: reading_inference
band: 7
minutes: 13
summary: Work out what evidence implies and what it rules out.
introduction: Read the passage and choose the answer that its clues support. The people and places named in this passage
  are invented.
passage:
  - To mark its fiftieth anniversary, the Valmont Piano Competition invited a statistician, Samira Qadir, to examine its
    archive of jury marks. The organisers envisaged a short article for the souvenir programme, confirming that the competition
    had an unrivalled record of recognising genius, and they reserved four pages for it. Qadir delivered her findings well
    before the deadline. The programme appeared with four pages of photographs of the concert hall.
  - Her first discovery concerned the final, in which twelve pianists perform over six evenings in an order decided by drawing
    names from a hat. Of the fifty winners, twenty-three had played on the last evening and only two on the first. The chairman
    of the jury suggested that the strongest candidates naturally rise to a great occasion at the end of the week, having
    been placed there on account of their strength. Qadir reminded him about the hat.
  - Jurors are forbidden to mark their own pupils, and the rule has been scrupulously observed. Nothing, however, prevents
    them from marking their pupils' rivals. In years when a juror had no student in the final, his or her scores for the
    leading contenders were much like everyone else's. In other years, the same juror was apt to develop exceptionally high
    standards, although these were seldom applied to candidates who had no prospect of winning.
  - The archive also contained an accidental experiment. In 2004, a clerical error caused thirty of the anonymous recordings
    submitted for the preliminary round to be played to the selection panel twice, several days apart. The five or six weakest
    were rejected on both occasions. Of the remainder, about half of those accepted on one hearing were turned down on the
    other. One performance was found “mechanical” on the Monday and “daringly free” on the Thursday, in the same handwriting.
  - The competition's defenders reply that its winners have, almost without exception, gone on to distinguished careers,
    whereas many of those placed second are now forgotten. This is perfectly true. It is also true that the first prize
    consists of a recording contract, an agent and sixty concert engagements, and that the second consists of a cheque.
    Qadir found that the gap in later success was just as wide when the two had been separated by a fraction of a mark as
    when the verdict had been overwhelming.
  - She does not conclude that the jurors are frauds, or that one pianist is as good as another. She proposes only that
    they should name the three or four finalists who seem to them outstanding, and divide the engagements equally among
    them. Several former jurors have written to say that they agree, each asking her not to mention it. The organisers have
    promised to give the idea careful thought, once they have consulted the television company, whose broadcast has for
    many years ended with the slow opening of a single envelope.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 6.5
    prompt: What can be inferred from the contents of the souvenir programme?
    options:
      - The hall had recently been rebuilt.
      - The article was finished too late.
      - The findings were too technical to print.
      - The findings were unwelcome.
    answer: D
    error_type: unsupported_inference
    evidence: Qadir delivered her findings well before the deadline. The programme appeared with four pages of photographs
      of the concert hall.
    explanation: The organisers wanted praise, and photographs filled the space reserved for it. The article was early,
      so lateness cannot be the reason.
  - id: q2
    question_type: single_choice
    difficulty_band: 7
    prompt: Why did Qadir remind the chairman about the hat?
    options:
      - His explanation ignored how the order was set.
      - She suspected that the draw had been dishonest.
      - His memory of the past winners was inaccurate.
      - She wanted him to introduce a fairer procedure.
    answer: A
    error_type: unsupported_inference
    evidence: having been placed there on account of their strength. Qadir reminded him about the hat.
    explanation: The order is random, so the best players cannot have been placed last. Her reply depends on the draw being
      honest.
  - id: q3
    question_type: single_choice
    difficulty_band: 7
    prompt: What does the writer imply about jurors with a pupil in the final?
    options:
      - They secretly awarded marks to that pupil.
      - They marked down that pupil's serious competitors.
      - They felt sorry for the weakest candidates.
      - They listened more carefully than the other jurors did.
    answer: B
    error_type: writer_attitude
    evidence: the same juror was apt to develop exceptionally high standards, although these were seldom applied to candidates
      who had no prospect of winning
    explanation: They were strict only with players who might beat their pupil, so “high standards” is ironic. The rule
      against marking their own pupils was obeyed.
  - id: q4
    question_type: multiple_choice
    difficulty_band: 7.5
    prompt: Which TWO conclusions do the events of 2004 support?
    options:
      - The panel grew stricter as the week went on.
      - The panel was consistent about the poorest playing.
      - The panel was consistent about the stronger entrants.
      - The panel could hear a recording again without realising.
      - The panel valued technical accuracy above originality.
    answers:
      - B
      - D
    error_type: unsupported_inference
    evidence: The five or six weakest were rejected on both occasions. Of the remainder, about half of those accepted on
      one hearing were turned down on the other.
    explanation: Only the weakest recordings got the same verdict reliably, and opposite comments on one performance show
      that the repetition went unnoticed. Nothing shows that the later verdicts were harsher.
  - id: q5
    question_type: single_choice
    difficulty_band: 6.5
    prompt: What can be inferred about the two comments quoted in paragraph D?
    options:
      - They came from jurors with opposing tastes.
      - They refer to two pieces by one pianist.
      - They were made by a single member of the panel.
      - They brought the clerical error to light.
    answer: C
    error_type: unsupported_inference
    evidence: One performance was found “mechanical” on the Monday and “daringly free” on the Thursday, in the same handwriting.
    explanation: “In the same handwriting” shows that one person wrote both. They describe one performance, and we are not
      told how the error was discovered.
  - id: q6
    question_type: single_choice
    difficulty_band: 7.5
    prompt: What does paragraph E suggest about the winners' careers?
    options:
      - They confirm that the juries chose correctly.
      - They are largely a product of the prize itself.
      - They are less distinguished than is claimed.
      - They are strongest after a very clear victory.
    answer: B
    error_type: unsupported_inference
    evidence: the gap in later success was just as wide when the two had been separated by a fraction of a mark
    explanation: Almost equal pianists had very different careers, so the contract and concerts made the difference. The
      writer accepts that winners succeed, but not that this proves the jury right.
  - id: q7
    question_type: single_choice
    difficulty_band: 7
    prompt: What would follow if Qadir's proposal were adopted?
    options:
      - Fewer pianists would play in the final.
      - Every finalist would be offered some concerts.
      - The organisers would have to arrange more concerts.
      - Winners would get fewer concerts than they do now.
    answer: D
    error_type: unsupported_inference
    evidence: they should name the three or four finalists who seem to them outstanding, and divide the engagements equally
      among them
    explanation: The sixty engagements that now go to one winner would be shared by three or four. The total would not
      rise, and the other finalists would still get none.
  - id: q8
    question_type: single_choice
    difficulty_band: 7
    prompt: What does the writer suggest will stand in the way of reform?
    options:
      - The entertainment value of having one winner
      - The expense of arranging additional concerts
      - The time needed to check Qadir's figures
      - The jurors' sincere belief in the present system
    answer: A
    error_type: writer_attitude
    evidence: whose broadcast has for many years ended with the slow opening of a single envelope
    explanation: Television wants the suspense of one name in one envelope. Several former jurors privately agree with Qadir,
      and her plan needs no extra concerts.
