export { LogRoundScreen as default } from '../../features/rounds';
