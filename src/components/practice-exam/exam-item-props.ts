import type { Question, QuestionResponse } from '@/lib/questions/question';
import type { ExamState } from '@/stores/practice-exam/exam-state';

/** The props of each component that shows the current item of `exam`. */
export type ExamItemProps = { exam: ExamState; question: Question; response: QuestionResponse };
