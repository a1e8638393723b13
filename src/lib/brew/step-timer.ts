export { isInOvertime } from '../timer/step-timer';
