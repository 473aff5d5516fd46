export { AddPartsScreen as default } from '../../../features/parts/add-parts-screen';
