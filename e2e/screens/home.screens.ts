import { insertSampleData } from '../../dev/sample-data/insert-sample-data';
import { defineScreen } from '../support/define-screen';

defineScreen('home-first-launch', {});

defineScreen('home', { isPro: true, seed: insertSampleData });

defineScreen('not-found', { path: '/unknown' });
