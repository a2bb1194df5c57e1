id: reading-the-results-nobody-sees
title: The results nobody sees
criterion: reading_evaluating_statements
band: 8
minutes: 14
summary: Judge closely qualified claims in an academic argument.
introduction: Do the statements agree with the claims of the writer? The researcher and the journal named in this passage
  are invented.
passage:
  - Suppose that twenty laboratories independently test a remedy that does nothing. By the ordinary operation of chance,
    one of them may well obtain a result that looks impressive. If that laboratory publishes while the other nineteen, having
    nothing to report, move on, the scientific record will contain a single study, competently performed and honestly described,
    whose conclusion is false. Public discussion of unreliable research dwells on fraud, which has the attraction of a villain.
    I am persuaded that if every fraud were eliminated tomorrow, the greater part of the problem would remain.
  - Journal editors are usually cast as the culprits, and their appetite for the surprising is not in doubt. But when the
    sociologist Imke Rademaker traced the fate of some four hundred funded experiments, she found that those with null results
    had seldom been rejected. They had seldom been written up. One may say that the authors were merely anticipating rejection,
    and no doubt some were; yet the pattern was just as pronounced among senior figures whose careers no editor could have
    harmed. The less comfortable explanation is that researchers, like the rest of us, lose interest in a question once
    it has declined to give the answer they hoped for.
  - The obvious remedy, a journal devoted to negative findings, has been tried repeatedly, and the brief life of the Archive
    of Null Results is representative. Everybody applauded it and hardly anybody contributed. Nor should we wish every such
    finding into print. An experiment may detect nothing because there is nothing to detect, or because it was too small
    or too clumsy to detect anything, and the second kind of failure is no more informative for being candidly reported.
    Those who speak as though a negative result were inherently more trustworthy than a positive one have merely inverted
    the prejudice they deplore.
  - More promising is the arrangement under which a journal assesses the question and the method before any data are gathered,
    and commits itself to publication whatever the outcome. Its critics protest that this leaves no room for the accidental
    discovery. In fact authors remain at liberty to report anything they stumble upon; they are prevented only from claiming
    to have been looking for it. A weightier objection is that the procedure suits fields in which one can specify in advance
    what would count as an answer, and I would not care to see it imposed on someone setting out to survey an unexplored
    cave. Where it has been adopted, the proportion of hypotheses confirmed has dropped sharply, a development that some
    have, perversely, taken to reflect badly on the format.
  - Such reforms will make science appear slower and less exciting, and its advocates should say so rather than pretend
    that rigour comes free. Some worry that public confidence will not survive the spectacle of so many ideas coming to
    nothing. They may be right; I know of no good evidence either way. But confidence that depends on the concealment of
    failures is not an asset that anyone is entitled to protect. And in the case of medical trials there is a consideration
    that would be decisive even if the statistical ones were not. The volunteers accepted discomfort and risk on the understanding
    that something would be learned. An investigator who leaves the results of a sound trial in a drawer has obtained their
    cooperation on false pretences, however innocent his intentions at the time.
items:
  - id: q1
    question_type: yes_no_not_given
    difficulty_band: 7.5
    prompt: Deliberate dishonesty accounts for less than half of the problem of unreliable research.
    answer: 'Yes'
    error_type: missed_paraphrase
    evidence: if every fraud were eliminated tomorrow, the greater part of the problem would remain
    explanation: If “the greater part” would remain without fraud, fraud is less than half. No figure is given, but the
      proportion is clearly claimed.
  - id: q2
    question_type: yes_no_not_given
    difficulty_band: 8
    prompt: Fear of being turned down by journals is sufficient to explain why null results go unreported.
    answer: 'No'
    error_type: writer_attitude
    evidence: no doubt some were; yet the pattern was just as pronounced among senior figures whose careers no editor could
      have harmed
    explanation: The writer accepts this for some authors but shows that it cannot explain all of them. “No doubt some were”
      is only a concession.
  - id: q3
    question_type: yes_no_not_given
    difficulty_band: 8
    prompt: Editors are more willing to accept null results from senior researchers than from junior ones.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: the pattern was just as pronounced among senior figures whose careers no editor could have harmed
    explanation: Editors could not harm senior figures' careers, but that says nothing about whose papers they prefer. The
      “pattern” is failing to write up null results.
  - id: q4
    question_type: yes_no_not_given
    difficulty_band: 8
    prompt: Ideally, all honestly reported null results would be published.
    answer: 'No'
    error_type: missed_qualifier
    evidence: Nor should we wish every such finding into print.
    explanation: The writer does not want “every” such finding published, because a clumsy experiment teaches nothing,
      however honest the report. The writer's general support for openness makes Yes tempting.
  - id: q5
    question_type: yes_no_not_given
    difficulty_band: 8
    prompt: Having a study accepted in advance stops its authors from publishing unexpected observations.
    answer: 'No'
    error_type: writer_attitude
    evidence: In fact authors remain at liberty to report anything they stumble upon
    explanation: This is the critics' claim, and the writer denies it. Authors only cannot pretend that they predicted the
      finding.
  - id: q6
    question_type: yes_no_not_given
    difficulty_band: 8
    prompt: Reviewers judge methods more strictly when they do not know a study's results.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: a journal assesses the question and the method before any data are gathered
    explanation: Methods are judged earlier, but the writer does not say more strictly. Fewer hypotheses are confirmed,
      but that concerns results, not reviewers.
  - id: q7
    question_type: yes_no_not_given
    difficulty_band: 8.5
    prompt: Reporting more failures will reduce the public's trust in science.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: They may be right; I know of no good evidence either way.
    explanation: The writer mentions this worry but neither accepts nor rejects it. Saying that such trust does not deserve
      protection is not a prediction.
  - id: q8
    question_type: yes_no_not_given
    difficulty_band: 8
    prompt: The duty to participants would by itself justify publishing well-conducted medical trials.
    answer: 'Yes'
    error_type: missed_paraphrase
    evidence: there is a consideration that would be decisive even if the statistical ones were not. The volunteers accepted
      discomfort and risk
    explanation: “Decisive even if” the other reasons were not means that it is enough alone. The earlier doubts about publishing
      everything concern only poor experiments.
