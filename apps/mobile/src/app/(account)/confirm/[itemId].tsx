export { ChangeItemScreen as default } from '../../../features/confirm/change-item-screen';
