import { describeBatch } from '../../test/support/describe-batch';

describeBatch(__filename);
