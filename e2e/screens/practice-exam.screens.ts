import { insertSamplePracticeExams } from '../../dev/sample-data/insert-sample-practice-exams';
import { buildCards, seedSet } from '../../test/builders/library-builders';
import { ANIMAL_CARDS, LONG_ANSWER_CARD, QUIZ_CARD } from '../../test/builders/question-builders';
import { clickButtons } from '../support/click-buttons';
import { defineScreen } from '../support/define-screen';

const startExam = clickButtons('Start test');
const finishExam = clickButtons('Finish test', 'Finish');

function defineExamScreen(name, { cards = ANIMAL_CARDS, ...practiceExam }, steps = []) {
  const device = {
    path: '/practice-exam?setId=set-1',
    settings: { practiceExam },
    seed(transaction) {
      seedSet(transaction, { name: 'Midterm', cards, examDate: '2099-01-01' });
      insertSamplePracticeExams(transaction);
    },
  };
  defineScreen(`practice-exam-${name}`, device, async (page) => {
    for (const runStep of steps) await runStep(page);
  });
}

function enterAnswer(text) {
  return (page) => page.getByLabel('Your answer').fill(text);
}

function chooseFirstOption(role) {
  return (page) => page.getByRole(role).first().click();
}

/** Answers every card of `ANIMAL_CARDS`, with the wrong article for the last one. */
async function answerAnimalCards(page) {
  for (let index = 0; index < ANIMAL_CARDS.length; index++) {
    await page.getByRole('heading', { name: `Question ${index + 1} of` }).waitFor();
    const prompt = await page.getByText(/^the \w+$/).innerText();
    const { back } = ANIMAL_CARDS.find(({ front }) => front === prompt);
    await page.getByLabel('Your answer').fill(back.replace('la tortuga', 'el tortuga'));
    await page.keyboard.press('Enter');
  }
}

defineExamScreen('setup', { cards: buildCards(64) });
defineExamScreen('empty', { cards: [] });
defineExamScreen('quiz', { cards: [QUIZ_CARD, QUIZ_CARD, QUIZ_CARD], timeLimitMin: 10 }, [
  startExam,
  chooseFirstOption('checkbox'),
]);
defineExamScreen('true-false', { kinds: ['trueFalse'] }, [startExam, chooseFirstOption('radio')]);
defineExamScreen('written', { cards: [LONG_ANSWER_CARD] }, [startExam]);
defineExamScreen('overview', { cards: buildCards(20) }, [
  startExam,
  chooseFirstOption('radio'),
  clickButtons('Next', 'All questions'),
]);
defineExamScreen('self-grading', { cards: [LONG_ANSWER_CARD] }, [
  startExam,
  enterAnswer('Water moves to the saltier side'),
  finishExam,
]);
defineExamScreen('results', { kinds: ['typed'] }, [
  startExam,
  answerAnimalCards,
  clickButtons('Finish'),
]);
defineExamScreen('full-marks', { cards: buildCards(1) }, [
  startExam,
  enterAnswer('Answer 1'),
  finishExam,
]);
