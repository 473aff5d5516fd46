export { AddItemsScreen as default } from '../../../features/confirm/add-items-screen';
