export { RescueListScreen as default } from '../../../features/rescue/rescue-list-screen';
