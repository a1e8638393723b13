// The menu depends on the sample data and the parser, so it loads with the routes.
export { AppRoutes, RecoveryRoot } from '@/deferred-roots';

export { DevMenu } from './menu/DevMenu';
