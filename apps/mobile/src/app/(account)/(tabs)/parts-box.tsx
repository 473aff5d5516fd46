export { PartsBoxScreen as default } from '../../../features/parts/parts-box-screen';
