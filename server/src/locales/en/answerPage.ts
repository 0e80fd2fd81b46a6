export const answerPage = {};
