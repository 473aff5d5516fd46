export { EditPartScreen as default } from '../../../features/parts/edit-part-screen';
