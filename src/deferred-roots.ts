// Everything that Home's first frame does not need is reached through this module.
export { AppRoutes } from './AppRoutes';
export { RecoveryRoot } from './components/shell/RecoveryRoot';
