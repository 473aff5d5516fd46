export { RescueScreen as default } from '../../../features/rescue/rescue-screen';
