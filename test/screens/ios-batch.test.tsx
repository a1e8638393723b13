import { describeBatch } from '../support/describe-batch';

describeBatch(__filename);
