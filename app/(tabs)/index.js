export { default } from '../../src/components/timeline/TimelineScreen';
