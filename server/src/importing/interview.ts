import type { ImportAnswers, Question } from '@turnout/core/imports/preview';

/** Collects what the file leaves open. */
export function startInterview(answers: ImportAnswers) {
  const questions: Question[] = [];

  /** The manager's answer if there is one. Otherwise the question is noted for the reply. */
  function ask<Id extends keyof ImportAnswers>(
    id: Id,
    options: NonNullable<ImportAnswers[Id]>[],
    example = '',
  ): ImportAnswers[Id] {
    const isNew = answers[id] === undefined && !questions.some(question => question.id === id);
    if (isNew) questions.push({ id, options, example });
    return answers[id];
  }

  return { answers, questions, ask };
}

export type Interview = ReturnType<typeof startInterview>;
