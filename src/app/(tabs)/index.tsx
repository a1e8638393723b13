export { RoutedHome as default } from '@/components/shell/DeferredRouter';
