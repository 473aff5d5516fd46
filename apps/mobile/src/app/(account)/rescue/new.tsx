export { NewRescueScreen as default } from '../../../features/rescue/new-rescue-screen';
