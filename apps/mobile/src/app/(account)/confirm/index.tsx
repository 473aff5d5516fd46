export { ConfirmScreen as default } from '../../../features/confirm/confirm-screen';
