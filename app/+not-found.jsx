export { default } from '../components/NotFoundState';
