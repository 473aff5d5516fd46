export { IdeasScreen as default } from '../../../features/matches/ideas-screen';
