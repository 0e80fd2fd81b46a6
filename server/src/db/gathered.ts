/**
 * Calls of one group that are made in the same turn of the event loop run as one, which spares
 * the database a round trip for each. `answerAll` answers in the order asked.
 */
export function gathered<Question, Answer>(
  answerAll: (questions: [Question, ...Question[]]) => Promise<Answer[]>,
  groupOf: (question: Question) => string = () => '',
) {
  const groups = new Map<string, { questions: Question[]; answers: Promise<Answer[]> }>();

  function open(name: string) {
    const questions: Question[] = [];
    const answers = new Promise(setImmediate).then(() => {
      groups.delete(name);
      return answerAll(questions as [Question, ...Question[]]);
    });
    groups.set(name, { questions, answers });
    return { questions, answers };
  }

  return async (question: Question) => {
    const name = groupOf(question);
    const { questions, answers } = groups.get(name) ?? open(name);
    const index = questions.push(question) - 1;
    return (await answers)[index] as Answer;
  };
}
